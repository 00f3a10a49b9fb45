import { sumOf } from "../../rules/collections.js";
import { circuitTitle, panelText, panelTitle } from "../../rules/panel/circuitText.js";
import { SAFETY_LINE } from "../../rules/text/safety.js";
import { listOf, sentences } from "../../rules/text/text.js";
import { IMPORTANT_MARK, paperDocument, printedText } from "./document.js";
import { POINTER_MARK, UNSURE_MARK } from "./feedsText.js";
import { markup } from "./html.js";
import { legendTable, smallestSize, TABLE_CSS } from "./legendTable.js";
import { LEADING, lineCount, measure, runsMarkup, widthOf } from "./lettering.js";

// In px. A Letter page is 816 by 1056 to Chromium but 765 by 990 to iOS, so the sheet fits the
// smaller, and stops short of its end: a block of full height brings a blank page after it.
const TOP_MARGIN = 32;
const WIDTH = 716;
const HEIGHT = 936;
const TABLE_GAP = 4;

const CSS = `
section { width: ${WIDTH}px; margin: 0 auto; padding-top: ${TOP_MARGIN}px; line-height: ${LEADING};
  font-kerning: none; page-break-inside: avoid; }
section + section { page-break-before: always; }
.table { margin: ${TABLE_GAP}px 0; }
${TABLE_CSS}`;

const keyText = ({ circuits }) =>
  sentences(
    `${IMPORTANT_MARK} Important.`,
    `${UNSURE_MARK} Not confirmed by a test.`,
    circuits.some(({ amps }) => amps === null) && "? A: amps unknown.",
    circuits.some(({ protection }) => protection === "both") && "AF/GF: both AFCI and GFCI.",
    circuits.some(({ looks }) => looks.length > 0) && "Needs a look: see the report.",
    "Conflict: results differ. Shared room: it has other breakers too.",
    `${POINTER_MARK} Shortened: the room directory has the rest.`,
    "Any label can be wrong, and a breaker may feed more than is listed.",
  );

/** Otherwise a breaker without a star would pass for one that cuts nothing important. */
function unplacedText({ important }) {
  const names = important
    .filter(({ answer }) => ["unknown", "in_panel"].includes(answer.kind))
    .map(({ name }) => name);
  return names.length > 0 && `${IMPORTANT_MARK} Breaker unknown for ${listOf(names, 2)}.`;
}

/** Each text on one line if that keeps it above `floor`, and otherwise whole on several. */
const fittedLines = (floor, lines) =>
  lines
    .filter(({ text }) => text)
    .map(({ size: largest = floor, ...run }) => {
      const words = measure([run]);
      const size = Math.max(floor, Math.min(largest, (WIDTH - 1) / widthOf(words, 1)));
      const height = lineCount(words, size, WIDTH) * size * LEADING;
      const style = `font-size:${size}px;height:${height}px`;
      return { height, body: markup`<p class="line" style="${style}">${runsMarkup([run])}</p>` };
    });

function panelPage(house, panel, { printed, unplaced }) {
  const floor = smallestSize(panel);
  const head = fittedLines(floor, [
    { text: panelTitle(panel), size: 24, bold: true },
    { text: printed, size: 13 },
    { text: panelText(panel), size: 13 },
    { text: panel.feeder && `Fed by ${circuitTitle(panel.feeder)}`, size: 13, bold: true },
  ]);
  const foot = fittedLines(floor, [
    { text: unplaced, size: 13, bold: true },
    { text: keyText(panel) },
    { text: SAFETY_LINE, bold: true },
  ]);
  const height = HEIGHT - 2 * TABLE_GAP - sumOf([...head, ...foot], (line) => line.height);
  const bodies = (lines) => lines.map(({ body }) => body);
  const table = legendTable(house, panel, { width: WIDTH, height });
  return markup`<section>${bodies(head)}${table}${bodies(foot)}</section>`;
}

/** One Letter page for each of a described house's `panels`, to go on its door. */
export function legendDocument(house, time, { panels = house.panels } = {}) {
  const shared = { printed: printedText(house, time), unplaced: unplacedText(house) };
  const body = panels.map((panel) => panelPage(house, panel, shared));
  return paperDocument({ house, time, what: "legend", margin: 0, css: CSS, body });
}
