import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { legOf } from "../../rules/panel/numbering.js";
import { seatName, seatsOf } from "../../rules/panel/slots.js";
import { listOf } from "../../rules/text/text.js";
import { Pill } from "../Common/Pills.js";
import { BodyText } from "../Common/Texts.js";

/** The slots and legs that a circuit being edited will take. */
export function SlotPreview({ panel, circuit }) {
  const { sheet } = useAppearance();
  const seats = seatsOf(panel, circuit).map(
    (seat) => `${seatName(seat)} on ${legOf(panel, seat.slot)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Takes slot ${listOf(seats)}`}
      style={[sheet.wrap, sheet.centredItems, sheet.slotPreview]}
    >
      <BodyText kind="label">{seats.length > 1 ? "Takes slots" : "Takes slot"}</BodyText>
      {seats.map((seat) => (
        <Pill key={seat} label={seat} />
      ))}
    </View>
  );
}
