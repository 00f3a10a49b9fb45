import { memo } from "react";
import { G, Path, Rect, Text } from "react-native-svg";

import { useAppearance } from "../../context/AppearanceContext.js";
import { MAP_TEXT } from "../../rules/map/sizes.js";
import { FONTS } from "../../styles/typography.js";
import { PathLines } from "./PathLines.js";

const FADED = 0.2;
const BASELINE = 11;

function Busbars({ busbars, stubs }) {
  const { palette } = useAppearance();
  const outline = (parts, trace) => parts.map(trace).join("");
  return (
    <G testID="busbars" strokeLinecap="round">
      <Path
        d={outline(busbars, ({ x, top, bottom }) => `M${x} ${top}V${bottom}`)}
        stroke={palette.fieldEdge}
        strokeWidth={5}
      />
      <Path
        d={outline(stubs, ({ y, busX, breakerX }) => `M${busX} ${y}H${breakerX}`)}
        stroke={palette.brand}
        strokeWidth={1.5}
      />
      {/* A dot marks the bar that a stub joins; without one it only crosses. */}
      <Path
        d={outline(stubs, ({ y, busX }) => `M${busX} ${y}h0.1`)}
        stroke={palette.brand}
        strokeWidth={9}
      />
      {busbars.map(({ leg, x, top }) => (
        <Text key={x} x={x} y={top - 6} fontFamily={FONTS.heavy} fill={palette.brand}>
          {leg}
        </Text>
      ))}
    </G>
  );
}

function Box({ box, chosen }) {
  const { palette } = useAppearance();
  const { x, y, width, height, face, circuitId, placeKey, isPanel } = box;
  const rows = [...face.heavy, ...face.quiet];
  const top = y + (height - rows.length * MAP_TEXT.leading) / 2;

  let [fill, stroke, ink] = ["none", palette.outline, palette.quiet];
  if (chosen) [fill, stroke, ink] = [palette.brandFill, palette.brandFill, palette.onFill];
  else if (circuitId || isPanel)
    [fill, stroke, ink] = [palette.brandTint, palette.brand, palette.ink];
  else if (placeKey) [fill, stroke, ink] = [palette.surface, palette.fieldEdge, palette.ink];

  return (
    <>
      <Rect
        testID={circuitId ? `breaker:${circuitId}` : placeKey && `place:${placeKey}`}
        {...{ x, y, width, height, fill, stroke }}
        rx={placeKey && !isPanel ? 12 : 5}
      />
      {rows.map((row, index) => (
        <Text
          key={index}
          fill={ink}
          x={x + width / 2}
          y={top + index * MAP_TEXT.leading + BASELINE}
          fontFamily={index < face.heavy.length ? FONTS.heavy : undefined}
        >
          {row}
        </Text>
      ))}
    </>
  );
}

const isChosen = (choice, { circuitId, placeKey }) =>
  Boolean(choice) &&
  (choice.circuitId ? choice.circuitId === circuitId : choice.placeKey === placeKey);

/** The chosen breaker or place with its lines and their other ends, and all the rest. */
function singleOut({ breakers, places, lines }, choice) {
  const front = lines.filter((line) => isChosen(choice, line));
  const ends = new Set(front.flatMap(({ breakerKey, placeBoxKey }) => [breakerKey, placeBoxKey]));
  const boxes = [...breakers, ...places].filter(
    (box) => ends.has(box.key) || isChosen(choice, box),
  );
  return { lines: front, boxes };
}

function Parts({ lines, boxes, choice }) {
  return (
    <>
      <PathLines lines={lines} heavy={choice} />
      {boxes.map((box) => (
        <Box key={box.key} box={box} chosen={isChosen(choice, box)} />
      ))}
    </>
  );
}

const Everything = memo(function Everything({ layout }) {
  return <Parts lines={layout.lines} boxes={[...layout.breakers, ...layout.places]} />;
});

/** A choice fades the whole and draws its own parts again on top, so a tap redraws only those. */
export function MapDrawing({ layout, choice }) {
  return (
    <G fontFamily={FONTS.regular} fontSize={MAP_TEXT.size} textAnchor="middle">
      <Busbars busbars={layout.busbars} stubs={layout.stubs} />
      <G testID="map-whole" opacity={choice ? FADED : 1}>
        <Everything layout={layout} />
      </G>
      {choice && (
        <G testID="map-singled-out">
          <Parts {...singleOut(layout, choice)} choice={choice} />
        </G>
      )}
    </G>
  );
}
