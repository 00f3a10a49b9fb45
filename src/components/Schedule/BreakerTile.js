import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { notOnText, statusLabel } from "../../rules/evidence/statusText.js";
import { ratingText } from "../../rules/panel/circuitText.js";
import { seatName } from "../../rules/panel/slots.js";
import { dotted } from "../../rules/text/text.js";
import { StatusPill } from "../Common/Pills.js";
import { Tappable } from "../Common/Tappable.js";
import { BodyText, QuietText } from "../Common/Texts.js";

function spokenName({ seat, circuit, continued }) {
  if (!circuit) return `Slot ${seatName(seat)}, empty`;
  const { slotName, label } = circuit;
  const name = continued ? `Second pole of breaker ${slotName}` : `Breaker ${slotName}`;
  return `${name}, ${label}, ${ratingText(circuit)}, ${statusLabel(circuit)}`;
}

/** A breaker or an empty place. `legs` names its legs where no busbar is drawn beside it. */
export function BreakerTile({ tile, legs, style, onLayout, onPress }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const { seat, circuit, continued } = tile;
  const subPanels = circuit?.feeds.map(({ name }) => `Feeds ${name}`) ?? [];
  return (
    <Tappable
      aria-label={spokenName(tile)}
      style={[
        sheet.tile,
        !circuit && sheet.emptyTile,
        circuit?.reason === "disagree" && sheet.conflictTile,
        style,
      ]}
      onPress={() => onPress(tile)}
    >
      <View style={sheet.tileBody} onLayout={onLayout}>
        <View style={[sheet.spread, sheet.tileHead]}>
          <BodyText kind="strong" tone="brand">
            {circuit?.slotName ?? seatName(seat)}
          </BodyText>
          <BodyText kind="fine" tone="quiet">
            {dotted(legs, circuit ? ratingText(circuit) : "Empty")}
          </BodyText>
        </View>
        {circuit && (
          <>
            <BodyText kind="label">{circuit.label}</BodyText>
            <QuietText kind="fine">
              {dotted(continued && "Second pole", ...subPanels, notOnText(house, circuit, 1))}
            </QuietText>
            <StatusPill of={circuit} />
          </>
        )}
      </View>
    </Tappable>
  );
}
