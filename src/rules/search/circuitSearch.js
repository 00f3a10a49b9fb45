import { seatName, seatsOf } from "../panel/slots.js";
import { searchKey } from "../text/text.js";

/** Whether `query` (a search key) names one of the circuit's slots: "12" finds 10/12, "7" finds 7B. */
export function matchesSlot(circuit, query) {
  const wanted = query.toUpperCase();
  return (
    circuit.slotName === wanted ||
    seatsOf(circuit).some((seat) => seatName(seat) === wanted || String(seat.slot) === wanted)
  );
}

/** For choosing a breaker: by slot, label, panel or a place that it reaches. */
export function filterCircuits(circuits, text) {
  const query = searchKey(text.trim());
  if (!query) return circuits;
  return circuits.filter(
    (circuit) =>
      matchesSlot(circuit, query) ||
      [circuit.label, circuit.panel.name, ...circuit.paths.map(({ name }) => name)].some((name) =>
        searchKey(name).includes(query),
      ),
  );
}
