import { isConfirmed } from "../../rules/evidence/answers.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { listOf, nameKey } from "../../rules/text/text.js";
import { notesWith } from "./circuits.js";
import { fixtureOn } from "./labels.js";
import { IS_NEW } from "./matching.js";

// Turns the file's fixtures into new ones, or into changes to the saved ones that they match.

// Spelled out, as spreading is several times slower over 10,000 rows.
function listing(row, fixture, circuit, notes) {
  const { name, nameKey: key, room, roomKey, kind, watts, important } = fixture;
  return { name, nameKey: key, room, roomKey, kind, watts, important, row, circuit, notes };
}

/** The fixtures of these breakers and of the rows without a slot. `notes` are for the fixture itself. */
export function listFixtures(breakers, slotless, report) {
  const listed = [];
  for (const breaker of breakers) {
    const { rows, circuit, repeated } = breaker;
    const own = new Map();
    for (const row of rows) {
      const fixture = fixtureOn(breaker, row);
      if (!fixture && row.hasFixtureDetails) {
        report.remark(row, "watts and important are left out, as no fixture is named");
      }
      if (!fixture) continue;
      const first = own.get(repeated.get(row));
      if (first) {
        first.watts ??= fixture.watts;
        if (fixture.important) first.important = true;
      }
      if (repeated.has(row)) continue;
      own.set(row, listing(row, fixture, circuit, fixture.note));
      listed.push(own.get(row));
    }
  }
  const notesOf = ({ fixture, label, notes }) => [fixture.note, label, notes].filter(Boolean);
  return listed.concat(
    slotless.map((row) => listing(row, row.fixture, null, notesOf(row).join("\n"))),
  );
}

const noteOf = ({ row, notes }, saved, report) =>
  notes ? notesWith(saved, [notes], row, report) : saved;

const yesOrNo = (flag) => (flag ? "yes" : "no");

function walkdownCaution(saved, circuit) {
  const { lostOn } = saved.answer;
  if (!isConfirmed(saved) || (lostOn.includes(circuit) && !lostOn.includes(saved.circuit)))
    return null;
  return `A walkdown confirmed it on ${listOf(lostOn.map(circuitTitle))}.`;
}

function offerChanges(listed, roomFor, { offer, report }) {
  const { saved, name, room, circuit, watts, important } = listed;
  const about = { table: "fixtures", record: saved, subject: fixtureAndRoom(saved) };
  const change = (what, from, to, values, doubts) =>
    offer(about, what, { from, to, values, ...doubts });

  if (name !== saved.name) change("name", saved.name, name, { name });
  if (room && listed.roomKey !== nameKey(saved.room?.name ?? "")) {
    change("room", saved.room?.name ?? null, room, { roomId: roomFor(listed).id });
  }
  if (circuit && circuit !== saved.circuit) {
    const from = saved.circuit && circuitTitle(saved.circuit);
    change(
      "breaker",
      from,
      circuitTitle(circuit),
      { circuitId: circuit.id },
      { isDoubtful: circuit.isInDoubt, caution: walkdownCaution(saved, circuit) },
    );
  }
  if (watts !== null && watts !== saved.watts) {
    change("watts", saved.watts === null ? null : `${saved.watts} W`, `${watts} W`, { watts });
  }
  if (important !== null && important !== saved.important) {
    const caution = important ? null : "A walkdown would no longer warn before it loses power.";
    change("important", yesOrNo(saved.important), yesOrNo(important), { important }, { caution });
  }
  const note = noteOf(listed, saved.note, report);
  if (note !== saved.note) change("note", saved.note || null, note, { note });
}

/** `{ fixtures, rooms }` that are not saved yet. A room may be one that only a change would need. */
export function planFixtures(allListed, savedRooms, desk) {
  const rooms = new Map(savedRooms.map((room) => [nameKey(room.name), room]));
  function roomFor({ room: name, roomKey }) {
    if (!rooms.has(roomKey)) rooms.set(roomKey, { id: `new room ${roomKey}`, isNew: true, name });
    return rooms.get(roomKey);
  }

  const fixtures = [];
  for (const listed of allListed) {
    const { saved, question, name, kind, watts, circuit } = listed;
    if (saved) offerChanges(listed, roomFor, desk);
    if (saved || (question && question.answer !== IS_NEW)) continue;
    const room = listed.room ? roomFor(listed) : null;
    fixtures.push({
      rowKey: listed.row.key,
      name,
      kind,
      watts,
      important: Boolean(listed.important),
      fedByBoth: false,
      note: noteOf(listed, "", desk.report),
      room,
      roomId: room?.id,
      circuit,
      circuitId: circuit?.id,
    });
  }
  return { fixtures, rooms: [...rooms.values()].filter(({ isNew }) => isNew) };
}
