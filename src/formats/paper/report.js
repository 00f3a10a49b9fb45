import { progressText } from "../../rules/evidence/statusText.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { documentHead, flowingDocument, IMPORTANT_MARK, lines } from "./document.js";
import { markup } from "./html.js";
import { findingSections } from "./reportFindings.js";
import { fixtureLine, panelSection } from "./reportPanels.js";

const CSS = `
table { margin-top: 4pt; font-size: 9pt; }
.lead { break-after: avoid; }
.item { padding-left: 9pt; text-indent: -9pt; }
.item + .note { padding-left: 9pt; }
.finding { margin-top: 6pt; }
.finding h3 { font-size: 10pt; }
.seen { margin-top: 1pt; padding-left: 6pt; border-left: 1pt solid #000; }`;

const summaryLines = ({ panels, fixtures, tally, looks }) => [
  dotted(
    countOf(panels.length, "panel"),
    countOf(tally.circuits, "circuit"),
    countOf(fixtures.length, "fixture"),
    countOf(tally.observations, "observation"),
  ),
  dotted(
    `Circuits: ${progressText(tally)}`,
    `${tally.conflicts} in conflict, ${tally.sharedRooms} of them only through shared rooms`,
    `${countOf(looks.length, "oddity", "oddities")} to look at`,
  ),
  `${IMPORTANT_MARK} Important for an outage. Observed means only that something was seen to lose power.`,
];

function unplacedSection(house, units) {
  const unplaced = house.fixtures.filter(({ answer }) => answer.kind === "unknown");
  return (
    unplaced.length > 0 &&
    markup`<h2>Fixtures without a breaker</h2>
<div class="small">${unplaced.map((fixture) => fixtureLine(house, fixture, units))}</div>`
  );
}

/** The whole record of a described house, for an electrician or a client. */
export function reportDocument(house, time, { units } = {}) {
  const body = [
    documentHead("Circuit report", house, time),
    lines(summaryLines(house)),
    house.panels.map((panel) => panelSection(house, panel, units)),
    unplacedSection(house, units),
    findingSections(house),
  ];
  return flowingDocument({ house, time, what: "report", css: CSS, body });
}
