import { isConfirmed } from "../../rules/evidence/answers.js";
import { ANSWER_NAMES, answerText } from "../../rules/evidence/answerText.js";
import { testedAsText } from "../../rules/evidence/historyText.js";
import { hasNothingLeft } from "../../rules/evidence/progress.js";
import {
  fixtureEvidenceText,
  NOTHING_LOST,
  progressText,
  statusLabel,
  unresolvedText,
} from "../../rules/evidence/statusText.js";
import { hasWatts, legLoad, supplyLimit } from "../../rules/load/load.js";
import {
  atLeast,
  loadNotes,
  loadText,
  oneLegText,
  percentText,
  PLANNING_DISCLAIMER,
  powerText,
  totalsNotes,
  totalsText,
  withoutWattsText,
} from "../../rules/load/loadText.js";
import {
  circuitTitle,
  legsText,
  panelText,
  panelTitle,
  ratingText,
} from "../../rules/panel/circuitText.js";
import { legsIn } from "../../rules/panel/numbering.js";
import { dayText } from "../../rules/text/dates.js";
import { capitalise, countOf, dotted, keepUnitsOnLine, sentences } from "../../rules/text/text.js";
import { fixtureName, lines, noteLine, table } from "./document.js";
import { areasOn, cautionText } from "./feeds.js";
import { markup, ownWords } from "./html.js";

const bold = (text) => text && markup`<b>${text}</b>`;

/** An answer is spelled out unless it only repeats that the fixture is on this breaker. */
function evidenceText(house, fixture, circuit) {
  const { kind, breakers } = fixture.answer;
  const isOnlyHere = breakers.length === 1 && breakers[0] === circuit;
  if (isOnlyHere && isConfirmed(fixture)) return fixtureEvidenceText(fixture, circuit);
  if (isOnlyHere && fixture.observations.length === 0) return bold("never tested");
  return markup`${bold(`${ANSWER_NAMES[kind]}:`)} ${answerText(house, fixture)}`;
}

/** Without a `circuit`, for a fixture that is on none. */
export function fixtureLine(house, fixture, units, circuit) {
  const { room, watts, note } = fixture;
  const facts = dotted(
    room?.name,
    watts !== null && powerText(watts, units),
    circuit && fixture.circuit !== circuit && "not linked here",
  );
  const evidence = circuit ? evidenceText(house, fixture, circuit) : answerText(house, fixture);
  return markup`
<p class="item">${fixtureName(fixture)} · ${facts && `${facts} · `}${evidence}</p>${noteLine(note)}`;
}

function fedCell(house, circuit, units) {
  const dated = (text, test) =>
    dotted(`${text} ${dayText(test.observedAt)}`, testedAsText(circuit, test));
  return [
    [...circuit.fixtures, ...circuit.alsoCuts].map((one) =>
      fixtureLine(house, one, units, circuit),
    ),
    lines(
      [
        ...areasOn(house, circuit).map(({ name, loss, inDoubt }) =>
          dotted(dated(`${name} (area) · lost power`, loss), inDoubt && "results disagree"),
        ),
        ...circuit.emptyTests.map((test) => dated(NOTHING_LOST, test)),
        ...loadNotes(circuit, units),
      ],
      "item",
    ),
    noteLine(circuit.notes),
  ];
}

function circuitRow(house, circuit, units) {
  const { load, panel } = circuit;
  const caution = cautionText(circuit);
  const left = !hasNothingLeft(circuit) && unresolvedText(circuit);
  const oneLeg = oneLegText(load);
  const share = load.percent !== null && capitalise(atLeast(load, percentText(load.percent)));
  return [
    lines([bold(circuit.slotName), legsText(panel, circuit)]),
    lines([
      bold(ownWords(circuit.label)),
      keepUnitsOnLine(ratingText(circuit)),
      circuit.multiWire && "Feeds 120 V loads",
      bold(caution) || statusLabel(circuit),
      left !== caution && left,
    ]),
    lines([
      capitalise(loadText(load, units)),
      share && [share, load.high && !oneLeg && [" · ", bold("High")]],
      load.high ? bold(oneLeg) : oneLeg,
      withoutWattsText(load),
    ]),
    fedCell(house, circuit, units),
  ];
}

function legShares(panel) {
  const limit = supplyLimit(panel);
  if (!limit || !hasWatts(panel.totals)) return null;
  const shares = legsIn(panel).map((leg) => {
    const { percent, high } = legLoad(panel, leg);
    return `${leg} ${atLeast(panel.totals, percentText(percent))}${high ? ", High" : ""}`;
  });
  return `Of the ${limit.amps} A ${limit.name}: ${dotted(...shares)}`;
}

const HEAD = ["Slot", "Circuit", "Load", "Fixtures and notes"].map(
  (title) => markup`<th>${title}</th>`,
);

/** A panel's details and leg totals, and a row for each circuit. */
export function panelSection(house, panel, units) {
  const { slotCount, feeder, totals, tally, circuits } = panel;
  const rows = circuits.map((circuit) => circuitRow(house, circuit, units));
  const notes = totalsNotes(panel, { withBars: false });
  return markup`
<div class="together lead"><h2>${panelTitle(panel)}</h2>
${lines([
  dotted(panelText(panel), countOf(slotCount, "slot"), progressText(tally)),
  feeder && `Fed by ${circuitTitle(feeder)}`,
  [bold("Leg totals: "), dotted(totalsText(panel, units), withoutWattsText(totals))],
  legShares(panel),
])}
${lines([sentences(PLANNING_DISCLAIMER, ...notes)], "small")}</div>
${rows.length > 0 ? table({ widths: [10, 23, 20, 47], head: HEAD, rows }) : lines(["No circuits recorded."])}`;
}
