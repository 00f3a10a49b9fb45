/** Runs in the page. Reads the map as an eye would: each line's shape, and the boxes at its ends. */
function readLines(whole) {
  const numbersIn = (node, names) => names.map((name) => Number(node.getAttribute(name)));
  const boxes = [...whole.querySelectorAll("[data-testid=map-boxes] path")].flatMap((path) =>
    path.getAttribute("d").slice(1).split("M"),
  );
  // An outline's sides end at these places, and the corners after them are arcs.
  const holds = (outline, [x, y]) => {
    const [left, top, right, radius, bottom] = /^(\S+) (.+?)H(.+?)a(\S+) .+?V(.+?)a/
      .exec(outline)
      .slice(1)
      .map(Number);
    return x > left - radius - 0.1 && x < right + radius + 0.1 && y >= top && y <= bottom + radius;
  };
  function rowsAt(point) {
    const box = boxes.find((outline) => holds(outline, point));
    if (!box) return undefined;
    return [...whole.querySelectorAll("[data-testid=map-boxes] text")]
      .filter((text) => holds(box, numbersIn(text, ["x", "y"])))
      .map((text) => text.textContent);
  }

  const marks = [...whole.querySelectorAll("circle")].map((circle) => ({
    at: numbersIn(circle, ["cx", "cy"]),
    text: circle.nextSibling.textContent,
  }));
  const markBetween = (ends) =>
    marks.find(({ at }) =>
      at.every((value, axis) => Math.abs(value - (ends[0][axis] + ends[1][axis]) / 2) < 0.1),
    )?.text;

  return [...whole.querySelectorAll(":not([data-testid=map-boxes]) > path")].flatMap((path) =>
    path
      .getAttribute("d")
      .slice(1)
      .split("M")
      .map((trace) => {
        const points = trace.split("L");
        const ends = [points[0], points.at(-1)].map((point) => point.split(" ").map(Number));
        const shape = [
          points.length > 2 ? "zig-zag" : "straight",
          getComputedStyle(path).strokeDasharray !== "none" && "dashed",
          points.length > 2 && markBetween(ends),
        ];
        return {
          from: rowsAt(ends[0]),
          to: rowsAt(ends[1]),
          shape: shape.filter(Boolean).join(" "),
        };
      }),
  );
}

const MEANINGS = { straight: "observed", "straight dashed": "unverified", "zig-zag !": "conflict" };

/** The drawn paths as sorted "7 → Kitchen: observed" entries, by each breaker's first slot. */
export async function drawnPaths(app, part = "map-whole") {
  const lines = await app.part(part).evaluate(readLines);
  return lines
    .map(({ from, to, shape }) => {
      const place = to?.join(" ") ?? "no room recorded";
      return `${/^\w+/.exec(from[0])} → ${place}: ${MEANINGS[shape]}`;
    })
    .sort();
}

/** The same entries, from the rows of the Text view. */
export const writtenPaths = (rows) =>
  rows
    .flatMap((row) => {
      const [, slot, ends] = /^Slot (\w+).* → (.*)$/.exec(row);
      return ends.split("; ").map((end) => `${slot} → ${end.replace(" (shared room)", "")}`);
    })
    .sort();
