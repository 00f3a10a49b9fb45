import { groupBy, sortBy } from "../../rules/collections.js";
import {
  ANSWER_NAMES,
  answerGrounds,
  answerHeadline,
  answerPlaces,
  answerPositions,
  answerText,
} from "../../rules/evidence/answerText.js";
import { CONFLICT_ADVICE } from "../../rules/evidence/conflictText.js";
import { testedAsText } from "../../rules/evidence/historyText.js";
import { CONFLICT_NAMES, RESULT_NAMES } from "../../rules/evidence/statusText.js";
import { shortName } from "../../rules/panel/circuitText.js";
import { dayText } from "../../rules/text/dates.js";
import { dotted, listOf, nameKey, sentences } from "../../rules/text/text.js";
import {
  documentHead,
  fixtureName,
  flowingDocument,
  IMPORTANT_MARK,
  lines,
  noteLine,
  table,
} from "./document.js";
import { areasOn, NEEDS_A_LOOK } from "./feeds.js";
import { UNSURE_MARK } from "./feedsText.js";
import { markup, ownWords } from "./html.js";

const CSS = `
.important { break-after: page; }
.important td { padding: 5pt 10pt 5pt 0; border-bottom-width: 1.5pt; font-size: 13pt;
  line-height: 1.2; }
.important .note { font-size: 13pt; }
.large { font-size: 20pt; font-weight: bold; }
.room { margin-top: 9pt; }
.room th { font-weight: normal; }
.room h3 { font-size: 13pt; }`;

// A longer room may start at the foot of a page, or it would leave much of that page empty.
const MOST_KEPT_TOGETHER = 12;

const byName = (items) => sortBy(items, ({ name }) => nameKey(name));

/** How sure the record is: "Confirmed", or "In doubt · Results disagree". */
const certaintyText = (fixture, toLookAt) =>
  dotted(
    ANSWER_NAMES[fixture.answer.kind],
    fixture.conflict === "disagree" && CONFLICT_NAMES.disagree,
    toLookAt.has(fixture.id) && NEEDS_A_LOOK,
  );

function importantRow(house, fixture, toLookAt) {
  const { name, room, note } = fixture;
  return [
    [lines([ownWords(name)], "large"), lines([room && ownWords(room.name)]), noteLine(note)],
    [
      lines(
        [answerHeadline(fixture) + (fixture.answer.kind === "not_tested" ? UNSURE_MARK : "")],
        "large",
      ),
      lines([...answerPlaces(fixture), ...answerPositions(fixture)]),
      markup`<p><b>${certaintyText(fixture, toLookAt)}.</b> ${answerGrounds(house, fixture)}</p>`,
    ],
  ];
}

function importantPage(house, time, toLookAt) {
  const rows = byName(house.important).map((fixture) => importantRow(house, fixture, toLookAt));
  return markup`
<section class="important">
${documentHead("Important equipment", house, time)}${table({ widths: [42, 58], rows })}
</section>`;
}

function fixtureRow(house, fixture, toLookAt) {
  const certainty = certaintyText(fixture, toLookAt);
  return [
    [fixtureName(fixture), noteLine(fixture.note)],
    answerText(house, fixture),
    certainty === ANSWER_NAMES.confirmed ? certainty : markup`<b>${certainty}</b>`,
  ];
}

function areaRow(house, { name, circuit, loss, inDoubt, isTestedHere }) {
  const doubt = inDoubt ? CONFLICT_NAMES.disagree : !isTestedHere && ANSWER_NAMES.not_tested;
  return [
    markup`${ownWords(name)} (area)`,
    dotted(
      `Lost power ${dayText(loss.observedAt)} on ${shortName(house, circuit)}`,
      testedAsText(circuit, loss),
    ),
    doubt ? markup`<b>${doubt}</b>` : RESULT_NAMES.lost_power,
  ];
}

/** "Conflict · shared room on 9 and 11.", from the paths that reach a room. */
function conflictLines(house, paths) {
  return Object.entries(CONFLICT_NAMES).map(([wanted, name]) => {
    const breakers = paths
      .filter(({ reason }) => reason === wanted)
      .map(({ circuit }) => shortName(house, circuit));
    return breakers.length > 0 && `Conflict · ${name.toLowerCase()} on ${listOf(breakers)}.`;
  });
}

function roomTable({ name, rows, conflicts }) {
  const head = markup`
<th colspan="3"><h3>${ownWords(name)}</h3>${lines([sentences(...conflicts)], "small")}</th>`;
  const shown = rows.length > 0 ? rows : [["No fixtures recorded", "", ""]];
  return markup`
<div class="room ${shown.length <= MOST_KEPT_TOGETHER && "together"}">
${table({ widths: [32, 48, 20], head, rows: shown })}</div>`;
}

function roomTables(house, toLookAt) {
  const fixtures = groupBy(house.fixtures, ({ room }) => room);
  const areas = groupBy(
    house.circuits.flatMap((circuit) => areasOn(house, circuit)),
    ({ room }) => room,
  );
  const paths = groupBy(
    house.circuits.flatMap((circuit) => circuit.paths.map((path) => ({ ...path, circuit }))),
    ({ key }) => house.roomById.get(key) ?? null,
  );
  const hasRoomless = fixtures.has(null) || areas.has(null);
  return [...house.rooms, ...(hasRoomless ? [null] : [])].map((room) =>
    roomTable({
      name: room?.name ?? "No room",
      conflicts: conflictLines(house, paths.get(room) ?? []),
      rows: [
        ...byName(fixtures.get(room) ?? []).map((one) => fixtureRow(house, one, toLookAt)),
        ...byName(areas.get(room) ?? []).map((area) => areaRow(house, area)),
      ],
    }),
  );
}

/** The important equipment in large print on a page of its own, then every room's fixtures. */
export function directoryDocument(house, time) {
  const toLookAt = new Set(house.looks.map(({ fixtureId }) => fixtureId));
  const hasImportant = house.important.length > 0;
  const rooms = roomTables(house, toLookAt);
  const key = sentences(
    hasImportant ? `${IMPORTANT_MARK} Important.` : "No fixture is marked as important.",
    rooms.length === 0 && "No rooms or fixtures are recorded.",
    CONFLICT_ADVICE.shared_room,
  );
  const body = [
    hasImportant && importantPage(house, time, toLookAt),
    documentHead("Room directory", house, time),
    lines([key], "small"),
    rooms,
  ];
  return flowingDocument({ house, time, what: "room directory", css: CSS, body });
}
