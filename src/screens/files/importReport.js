import { Notice } from "../../components/Common/Surfaces.js";
import { reportLine } from "../../formats/worksheetPlan.js";
import { countOf, listOf } from "../../rules/text/text.js";

const ADDED = { panels: "panel", circuits: "circuit", rooms: "room", fixtures: "fixture" };

/** "1 panel, 7 circuits and 8 fixtures"; empty when the plan adds nothing. */
export const addedText = (plan) =>
  listOf(
    Object.entries(ADDED)
      .filter(([table]) => plan[table].length > 0)
      .map(([table, what]) => countOf(plan[table].length, what)),
  );

export const leftOutText = ({ skipped, adjusted, alreadyThere }) =>
  [
    `${countOf(skipped.length, "row")} skipped`,
    adjusted.length > 0 && `${countOf(adjusted.length, "row")} adjusted`,
    alreadyThere > 0 && `${countOf(alreadyThere, "fixture")} already there`,
  ]
    .filter(Boolean)
    .join(", ");

const section = (title, tone, rows) => ({
  title,
  items: rows.map((row) => ({ key: row.number, ...row })),
  render: (row) => <Notice tone={tone}>{reportLine(row)}</Notice>,
});

/** Sections for sectionList. */
export const reportSections = ({ skipped, adjusted }) => [
  section("Skipped rows", "warn", skipped),
  section("Adjusted rows", "brand", adjusted),
];
