import { Circle, Path, Text } from "react-native-svg";

import { useAppearance } from "../../context/AppearanceContext.js";
import { groupBy } from "../../rules/collections.js";
import { markOf } from "../../rules/map/layout.js";
import { statusTone } from "../../styles/palettes.js";
import { FONTS } from "../../styles/typography.js";

const DASHES = { unverified: [5, 3], old_test: [14, 3] };
const ZIG_LENGTH = 5;
const ZIG_HEIGHT = 3;

function zigZag(from, to) {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const length = Math.hypot(across, down);
  const steps = Math.ceil(length / ZIG_LENGTH);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const swing = step % steps === 0 ? 0 : ((-1) ** step * ZIG_HEIGHT) / length;
    return {
      x: from.x + (across * step) / steps - down * swing,
      y: from.y + (down * step) / steps + across * swing,
    };
  });
}

function traceOf({ from, to, status }) {
  const points = status === "conflict" ? zigZag(from, to) : [from, to];
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}

function ConflictMark({ line }) {
  const { palette } = useAppearance();
  const { x, y } = markOf(line);
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={8}
        fill={palette[statusTone(line)]}
        stroke={palette.page}
        strokeWidth={1.5}
      />
      <Text
        x={x}
        y={y + 4.5}
        textAnchor="middle"
        fontFamily={FONTS.heavy}
        fontSize={13}
        fill={palette.page}
      >
        !
      </Text>
    </>
  );
}

/**
 * Solid for observed, dashed for unverified, and a zig-zag with a "!" for conflict. Each line is
 * `{ key, from, to, status, reason }`, and all that look alike are one Path.
 */
export function PathLines({ lines, heavy }) {
  const { palette } = useAppearance();
  const looks = groupBy(lines, (line) => `${line.status} ${statusTone(line)}`);
  return (
    <>
      {[...looks].map(([look, alike]) => (
        <Path
          key={look}
          d={alike.map(traceOf).join("")}
          fill="none"
          stroke={palette[statusTone(alike[0])]}
          strokeWidth={heavy ? 3 : 1.75}
          strokeDasharray={DASHES[alike[0].reason] ?? DASHES[alike[0].status]}
        />
      ))}
      {lines
        .filter(({ status }) => status === "conflict")
        .map((line) => (
          <ConflictMark key={line.key} line={line} />
        ))}
    </>
  );
}
