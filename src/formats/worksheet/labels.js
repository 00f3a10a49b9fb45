import { nameKey } from "../../rules/text/text.js";
import { inQuotes } from "./report.js";

// What becomes of the labels of a breaker whose rows do not all give the same one.

const differs = (row, other) => Boolean(row.label) && !row.mark && row.labelKey !== other.labelKey;

/** A later row with another label and no fixture keeps that text as its fixture's name. */
export const fixtureOn = ({ labelledBy }, row) =>
  (row.labelAsFixture && differs(row, labelledBy ?? row) && row.labelAsFixture) || row.fixture;

/** The row that labels the breaker. An export repeats the saved label, so any other is the edit. */
export function labellingRow({ rows, labelledBy, saved }) {
  if (!saved || labelledBy?.label !== saved.label) return labelledBy;
  return (
    rows.find((row) => row.wasExported && row.label && row.label !== saved.label) ?? labelledBy
  );
}

/** A saved label stays or goes as the user ticks, so a remark then claims neither. */
export function remarkOnLabels(breaker, report) {
  const { rows, saved } = breaker;
  const chosen = labellingRow(breaker);
  if (!chosen) return;
  const isOffered = saved && saved.label !== chosen.label;
  const given = `${inQuotes(chosen.label)} from row ${chosen.number}`;
  for (const row of rows.filter((one) => differs(one, chosen))) {
    const own = inQuotes(row.label);
    if (fixtureOn(breaker, row) !== row.fixture) {
      report.remark(row, `${own} is read as a fixture, as row ${chosen.number} gives the label`);
    } else if (!isOffered) {
      report.remark(row, `the label stays ${given}, not ${own}`);
    } else if (row.labelKey !== nameKey(saved.label)) {
      report.remark(row, `the label on offer is ${given}, not ${own}`);
    }
  }
}
