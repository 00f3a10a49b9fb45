import { memo, useMemo } from "react";
import { Text, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { atStake } from "../../rules/evidence/answers.js";
import { roomsFed } from "../../rules/evidence/places.js";
import { notOnText, statusLabel } from "../../rules/evidence/statusText.js";
import { ratingText } from "../../rules/panel/circuitText.js";
import { seatName } from "../../rules/panel/slots.js";
import { dotted, keepUnitsOnLine, listOf, nameKey } from "../../rules/text/text.js";
import { ImportantPill, LookPill, Pill } from "../Common/Pills.js";
import { Tappable } from "../Common/Tappable.js";

const MOST_ROOMS = 3;

/** What a breaker feeds, in words, and the important fixtures that it cuts. */
function reachOf(house, circuit) {
  const subPanels = circuit.feeds.map(({ name }) => `Feeds ${name}`);
  const rooms = roomsFed(house, circuit);
  // A label that is the name of its one room has said it all.
  const repeatsLabel = rooms.length === 1 && nameKey(rooms[0]) === nameKey(circuit.label);
  return {
    feeds: dotted(...subPanels, !repeatsLabel && listOf(rooms, MOST_ROOMS)),
    important: atStake(house.important, [circuit]).cut,
  };
}

function spokenName({ seat, circuit, continued }, reach) {
  if (!circuit) return `Slot ${seatName(seat)}, empty`;
  const { slotName, label } = circuit;
  const important = listOf(reach.important.map(({ name }) => name));
  return [
    continued ? `Second pole of breaker ${slotName}` : `Breaker ${slotName}`,
    label,
    ratingText(circuit),
    reach.feeds,
    important && `important: ${important}`,
    circuit.looks.length > 0 && "needs a look",
    statusLabel(circuit),
  ]
    .filter(Boolean)
    .join(", ");
}

/**
 * A breaker or an empty place. `legs` names its legs where no busbar is drawn beside it. It is made of
 * bare texts, since a schedule has dozens. With a null `height` it shares a row, and takes that row's.
 */
export const BreakerTile = memo(function BreakerTile({ tile, legs, height, onMeasure, onPress }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const { seat, circuit, continued } = tile;
  const reach = useMemo(() => circuit && reachOf(house, circuit), [house, circuit]);

  // A change of height must not draw the text again.
  const body = useMemo(() => {
    const quiet = [sheet.fine, sheet.quietText];
    const feeds =
      circuit && (continued ? "Second pole" : dotted(reach.feeds, notOnText(house, circuit, 1)));
    return (
      <View
        style={sheet.tileBody}
        onLayout={onMeasure && (({ nativeEvent }) => onMeasure(tile, nativeEvent.layout.height))}
      >
        <Text style={[sheet.strong, sheet.brandText]}>
          {`${circuit?.slotName ?? seatName(seat)}  `}
          <Text style={quiet}>
            {dotted(legs, circuit ? keepUnitsOnLine(ratingText(circuit)) : "Empty")}
          </Text>
        </Text>
        {circuit && <Text style={[sheet.label, sheet.inkText]}>{circuit.label}</Text>}
        {feeds ? <Text style={[quiet]}>{feeds}</Text> : null}
        {circuit && <Pill of={circuit} />}
        {circuit?.looks.length > 0 && <LookPill />}
        {reach?.important.length > 0 && <ImportantPill />}
      </View>
    );
  }, [sheet, house, tile, seat, circuit, continued, reach, legs, onMeasure]);

  return (
    <Tappable
      aria-label={spokenName(tile, reach)}
      style={[
        sheet.tile,
        !circuit && sheet.emptyTile,
        circuit?.reason === "disagree" && sheet.conflictTile,
        height ? { minHeight: height } : height === null && sheet.grow,
      ]}
      onPress={() => onPress(tile)}
    >
      {body}
    </Tappable>
  );
});
