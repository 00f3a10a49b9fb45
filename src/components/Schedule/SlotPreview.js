import { View } from "react-native";

import { useLook } from "../../context/LookContext.js";
import { legOf, seatName, seatsOf } from "../../rules/slots.js";
import { listOf } from "../../rules/text.js";
import { Pill } from "../Common/Pills.js";
import { Words } from "../Common/Words.js";

/** The slots and legs that a circuit being edited will take. */
export function SlotPreview({ panel, circuit }) {
  const { sheet } = useLook();
  const seats = seatsOf(circuit).map((seat) => `${seatName(seat)} on ${legOf(panel, seat.slot)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`Takes slot ${listOf(seats)}`}
      style={[sheet.wrap, sheet.centredItems]}
    >
      <Words kind="label">{seats.length > 1 ? "Takes slots" : "Takes slot"}</Words>
      {seats.map((seat) => (
        <Pill key={seat} label={seat} />
      ))}
    </View>
  );
}
