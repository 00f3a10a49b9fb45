import { DOWN_COLUMNS, ODD_EVEN } from "../rules/panel/numbering.js";
import { liesWithin } from "../rules/panel/slots.js";
import { LIMITS } from "../rules/records/limits.js";

const USUAL_PANEL = { slotCount: 42, serviceType: "split_120_240", numbering: ODD_EVEN };

/** Down each column, the count says where the second column starts. The fewest that fit is the best guess. */
function fewestSlots(places) {
  for (let slotCount = 2; slotCount <= LIMITS.slots; slotCount += 2) {
    const panel = { slotCount, numbering: DOWN_COLUMNS };
    if (places.every((place) => liesWithin(panel, place))) return slotCount;
  }
  return USUAL_PANEL.slotCount;
}

/**
 * A new panel, from the readable rows that name it. If all those of several poles are spelled like
 * 1/2 it is numbered down each column, and `numberedByRow` is the first of them.
 */
export function guessPanel(rows) {
  const wide = rows.filter(({ values }) => values.poles > 1 || values.voltage === 240);
  if (wide.length === 0 || wide.some(({ values }) => values.numbering !== DOWN_COLUMNS)) {
    return USUAL_PANEL;
  }
  const places = rows.map(({ values }) => ({ ...values, poles: values.poles ?? 1 }));
  return {
    ...USUAL_PANEL,
    numbering: DOWN_COLUMNS,
    slotCount: fewestSlots(places),
    numberedByRow: wide[0].number,
  };
}
