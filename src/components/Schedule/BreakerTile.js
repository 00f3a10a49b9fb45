import { memo, useMemo } from "react";
import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { atStake } from "../../rules/evidence/answers.js";
import { roomsFed } from "../../rules/evidence/places.js";
import { notOnText, statusLabel } from "../../rules/evidence/statusText.js";
import { ratingText } from "../../rules/panel/circuitText.js";
import { seatName } from "../../rules/panel/slots.js";
import { dotted, keepUnitsOnLine, listOf, nameKey } from "../../rules/text/text.js";
import { ImportantPill, LookPill, StatusPill } from "../Common/Pills.js";
import { Tappable } from "../Common/Tappable.js";
import { BodyText, QuietText } from "../Common/Texts.js";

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

// Kept apart, so that a change of height does not draw the text again.
const TileBody = memo(function TileBody({ tile, reach, legs, onMeasure }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const { seat, circuit, continued } = tile;
  return (
    <View
      style={sheet.tileBody}
      onLayout={onMeasure && (({ nativeEvent }) => onMeasure(tile, nativeEvent.layout.height))}
    >
      <View style={[sheet.spread, sheet.tileHead]}>
        <BodyText kind="strong" tone="brand">
          {circuit?.slotName ?? seatName(seat)}
        </BodyText>
        <BodyText kind="fine" tone="quiet">
          {dotted(legs, circuit ? keepUnitsOnLine(ratingText(circuit)) : "Empty")}
        </BodyText>
      </View>
      {circuit && (
        <>
          <BodyText kind="label">{circuit.label}</BodyText>
          <QuietText kind="fine">
            {continued ? "Second pole" : dotted(reach.feeds, notOnText(house, circuit, 1))}
          </QuietText>
          <View style={sheet.tilePills}>
            <StatusPill of={circuit} />
            {circuit.looks.length > 0 && <LookPill />}
            {reach.important.length > 0 && <ImportantPill />}
          </View>
        </>
      )}
    </View>
  );
});

/** A breaker or an empty place. `legs` names its legs where no busbar is drawn beside it. */
export function BreakerTile({ tile, legs, height, onMeasure, onPress }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const { circuit } = tile;
  const reach = useMemo(() => circuit && reachOf(house, circuit), [house, circuit]);
  return (
    <Tappable
      aria-label={spokenName(tile, reach)}
      style={[
        sheet.tile,
        !circuit && sheet.emptyTile,
        circuit?.reason === "disagree" && sheet.conflictTile,
        height && { minHeight: height },
      ]}
      onPress={() => onPress(tile)}
    >
      <TileBody {...{ tile, reach, legs, onMeasure }} />
    </Tappable>
  );
}
