import { View } from "react-native";

import { useLook } from "../../context/LookContext.js";
import { ratingText } from "../../rules/circuitWords.js";
import { STATUS_NAMES } from "../../rules/evidenceWords.js";
import { seatName } from "../../rules/slots.js";
import { dotted } from "../../rules/text.js";
import { StatusPill } from "../Common/Pills.js";
import { Tappable } from "../Common/Tappable.js";
import { Aside, Words } from "../Common/Words.js";

function spokenName({ seat, circuit, continued }) {
  if (!circuit) return `Slot ${seatName(seat)}, empty`;
  const { slotName, label, status } = circuit;
  const name = continued ? `Second pole of breaker ${slotName}` : `Breaker ${slotName}`;
  return `${name}, ${label}, ${ratingText(circuit)}, ${STATUS_NAMES[status]}`;
}

/** A breaker or an empty place. `legs` names its legs where no busbar is drawn beside it. */
export function BreakerTile({ tile, legs, style, onLayout, onPress }) {
  const { sheet } = useLook();
  const { seat, circuit, continued } = tile;
  const subPanels = circuit?.feeds.map(({ name }) => `Feeds ${name}`) ?? [];
  return (
    <Tappable
      aria-label={spokenName(tile)}
      style={[
        sheet.tile,
        !circuit && sheet.emptyTile,
        circuit?.status === "conflict" && sheet.conflictTile,
        style,
      ]}
      onPress={() => onPress(tile)}
    >
      <View style={sheet.tileBody} onLayout={onLayout}>
        <View style={[sheet.spread, sheet.tileHead]}>
          <Words kind="strong" tone="brand">
            {circuit?.slotName ?? seatName(seat)}
          </Words>
          <Words kind="fine" tone="quiet">
            {dotted(legs, circuit ? ratingText(circuit) : "Empty")}
          </Words>
        </View>
        {circuit && (
          <>
            <Words kind="label">{circuit.label}</Words>
            <Aside kind="fine">{dotted(continued && "Second pole", ...subPanels)}</Aside>
            <StatusPill status={circuit.status} />
          </>
        )}
      </View>
    </Tappable>
  );
}
