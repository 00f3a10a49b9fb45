import { Circle, G, Path, Text } from "react-native-svg";

import { useAppearance } from "../../context/AppearanceContext.js";
import { statusTone } from "../../styles/palettes.js";
import { FONTS } from "../../styles/typography.js";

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

/** Solid for observed, dashed for unverified, and a zig-zag with a "!" for conflict. */
export function PathLine({ from, to, status, reason, heavy, testID }) {
  const { palette } = useAppearance();
  const colour = palette[statusTone({ status, reason })];
  const points = status === "conflict" ? zigZag(from, to) : [from, to];
  const line = (
    <Path
      testID={testID}
      d={`M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`}
      fill="none"
      stroke={colour}
      strokeWidth={heavy ? 3 : 1.75}
      strokeDasharray={status === "unverified" ? [5, 3] : undefined}
    />
  );
  if (status !== "conflict") return line;

  const [x, y] = [(from.x + to.x) / 2, (from.y + to.y) / 2];
  return (
    <G>
      {line}
      <Circle cx={x} cy={y} r={8} fill={colour} stroke={palette.page} strokeWidth={1.5} />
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
    </G>
  );
}
