import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./support/test.js";
import { setTextSize } from "./support/textSize.js";
import { longest, takeTour, TOURS } from "./support/tour.js";

/** Runs in the page: text that leaves the screen, its control or a box that clips it, and small targets. */
function layoutFaults() {
  const faults = [];
  const outside = (inner, outer, sides) =>
    sides.some(
      (side) => (inner[side] - outer[side]) * (side === "left" || side === "top" ? -1 : 1) > 3,
    );
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  while (texts.nextNode()) {
    const { parentElement: holder, data } = texts.currentNode;
    if (!holder.checkVisibility() || holder.closest("svg, select, noscript, [role=status]"))
      continue;
    const range = document.createRange();
    range.selectNode(texts.currentNode);
    const box = range.getBoundingClientRect();
    let sides = ["left", "right", "top", "bottom"];
    for (
      let frame = holder.parentElement;
      frame !== document.documentElement;
      frame = frame.parentElement
    ) {
      const { overflowX, overflowY, borderTopWidth } = getComputedStyle(frame);
      // What scrolls may lie outside, as long as there is room to read it.
      if (
        overflowY === "auto" &&
        frame.scrollHeight > frame.clientHeight &&
        frame.clientHeight < 120
      ) {
        faults.push("No room to scroll");
      }
      if (overflowY === "auto") sides = sides.filter((side) => side === "left" || side === "right");
      if (overflowX === "auto") sides = sides.filter((side) => side === "top" || side === "bottom");
      const bounds = overflowX !== "visible" || borderTopWidth !== "0px";
      if (bounds && outside(box, frame.getBoundingClientRect(), sides))
        faults.push(`Cut off: ${data}`);
    }
  }
  for (const control of document.querySelectorAll(
    "button, input, select, [role=tab], [aria-checked]",
  )) {
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (control.checkVisibility() && Math.min(width, height) < 47.5)
      faults.push(`Small target: ${name}`);
  }
  return [...new Set(faults)];
}

for (const [name, tour] of Object.entries(TOURS)) {
  for (const colorScheme of ["light", "dark"]) {
    test(`axe finds nothing in ${colorScheme}: ${name}`, async ({ app, page }) => {
      test.slow();
      await page.emulateMedia({ colorScheme });
      await takeTour(app, tour, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html}`),
        );
        expect.soft(found, screen).toEqual([]);
      });
    });
  }

  for (const textSize of [16, 32]) {
    test(`nothing is cut off at 320 dp with ${textSize} px text and the longest names: ${name}`, async ({
      app,
      page,
    }) => {
      test.slow();
      await page.setViewportSize({ width: 320, height: 640 });
      await setTextSize(page, textSize);
      const check = async (screen) => {
        await expect(page.locator("html")).toHaveCSS("font-size", `${textSize}px`);
        await expect.soft
          .poll(() => page.evaluate(layoutFaults), { message: screen, timeout: 2000 })
          .toEqual([]);
      };
      await takeTour(app, tour, check, longest);
    });
  }
}
