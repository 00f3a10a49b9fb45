import { memo } from "react";
import { G, Path, Text } from "react-native-svg";

import { useAppearance } from "../../context/AppearanceContext.js";
import { groupBy } from "../../rules/collections.js";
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

function lookOf({ circuitId, placeKey, isPanel }, chosen) {
  if (chosen) return "chosen";
  if (circuitId || isPanel) return "breaker";
  return placeKey ? "place" : "empty";
}

const coloursIn = (palette) => ({
  chosen: { fill: palette.brandFill, stroke: palette.brandFill, ink: palette.onFill },
  breaker: { fill: palette.brandTint, stroke: palette.brand, ink: palette.ink },
  place: { fill: palette.surface, stroke: palette.fieldEdge, ink: palette.ink },
  empty: { fill: "none", stroke: palette.outline, ink: palette.quiet },
});

function outlineOf({ x, y, width, height, placeKey, isPanel }) {
  const radius = placeKey && !isPanel ? 12 : 5;
  const corner = (across, down) => `a${radius} ${radius} 0 0 1 ${across * radius} ${down * radius}`;
  const [right, bottom] = [x + width, y + height];
  return `M${x + radius} ${y}H${right - radius}${corner(1, 1)}V${bottom - radius}${corner(-1, 1)}H${x + radius}${corner(-1, -1)}V${y + radius}${corner(1, -1)}Z`;
}

function wordsOf({ key, x, y, width, height, face }) {
  const rows = [...face.heavy, ...face.quiet];
  const top = y + (height - rows.length * MAP_TEXT.leading) / 2;
  return rows.map((row, index) => (
    <Text
      key={`${key}:${index}`}
      x={x + width / 2}
      y={top + index * MAP_TEXT.leading + BASELINE}
      fontFamily={index < face.heavy.length ? FONTS.heavy : undefined}
    >
      {row}
    </Text>
  ));
}

/** On a phone each shape is a native view, so all the boxes that look alike are one Path. */
function Boxes({ boxes, choice }) {
  const colours = coloursIn(useAppearance().palette);
  return [...groupBy(boxes, (box) => lookOf(box, isChosen(choice, box)))].map(([look, alike]) => {
    const { ink, ...shape } = colours[look];
    return (
      <G key={look} testID="map-boxes" fill={ink}>
        <Path d={alike.map(outlineOf).join("")} {...shape} />
        {alike.flatMap(wordsOf)}
      </G>
    );
  });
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
      <Boxes boxes={boxes} choice={choice} />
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
