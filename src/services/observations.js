import { handleOf, subjectKey } from "../rules/evidence/observations.js";
import { areaFields, readFields, resultFields } from "../rules/records/fields.js";
import { InputError } from "../rules/records/inputError.js";
import { namesByRoom } from "../rules/rooms/fixtures.js";
import { findByName } from "../rules/text/text.js";
import { describeEmptyTest, describeSave, subjectsOf } from "../rules/walkdown/result.js";
import { houseOfCircuit, mustFind, putRow } from "./guards.js";
import { DRAFT_SETTING, putSetting } from "./settings.js";

/** What an observation remembers of its subject, and the place that it is filed under. */
function filing(house, { fixtureId, areaText }) {
  if (fixtureId) {
    const { name, room } = mustFind(house.fixtureById, fixtureId, "fixture");
    return { fixtureId, subjectName: name, roomId: room?.id, roomName: room?.name };
  }
  const { name } = readFields(areaFields, { name: areaText });
  const room = findByName(house.rooms, name) ?? findByName(house.deletedRooms, name);
  return { areaText: name, subjectName: name, roomId: room?.id, roomName: room?.name };
}

async function withDraft(tx, receipt, draftAfter) {
  if (draftAfter) await putSetting(tx, DRAFT_SETTING, JSON.stringify(draftAfter(receipt)));
  return receipt;
}

/**
 * Saves one observation per subject (`{ fixtureId }` or `{ areaText }`, with its `result`), and with `link` links the
 * unlinked fixtures that lost power. Resolves to the receipt of describeSave.
 *
 * `draftAfter(receipt)` gives the walkdown's next draft. It is stored in the same transaction, or
 * an app killed in between would offer the same save again.
 */
export const recordObservations = (db, { circuitId, subjects, link, note }, draftAfter) =>
  db.write(async (tx) => {
    const house = houseOfCircuit(tx, circuitId);
    const circuit = house.circuitById.get(circuitId);
    if (subjects.length === 0)
      throw new InputError({ root: "Tick a fixture or name an area first." });
    const open = subjects.filter(({ result }) => !result);
    if (open.length > 0) {
      throw new InputError({
        result: `Choose what you saw for ${namesByRoom(subjectsOf(house, open))}.`,
      });
    }

    const filings = subjects.map((subject) => ({
      ...filing(house, subject),
      ...readFields(resultFields, { result: subject.result, note }),
    }));
    const observations = [...new Map(filings.map((f) => [subjectKey(f), f])).values()].map(
      (filed) => ({
        ...filed,
        circuitId,
        ...handleOf(circuit),
        id: tx.newId(),
        observedAt: tx.now,
      }),
    );
    const receipt = describeSave(house, circuit, observations, link);

    await tx.insert("observations", observations);
    await tx.update(
      "fixtures",
      receipt.relinked.map(({ id }) => ({ id, circuitId })),
    );
    return withDraft(tx, receipt, draftAfter);
  });

/** Takes back a save: its observations, and the links that it made unless they changed since. */
export const undoObservations = (
  db,
  { circuitId, observationIds, emptyTestIds, relinked, markedBoth },
) =>
  db.write(async (tx) => {
    const { fixtures, circuits } = tx.records;
    const restored = relinked
      .filter(({ id }) => fixtures.get(id)?.circuitId === circuitId)
      .map(({ id, from }) => ({ id, circuitId: circuits.has(from) ? from : null }));
    await tx.remove("observations", observationIds);
    await tx.remove("emptyTests", emptyTestIds);
    await tx.update("fixtures", restored);
    await tx.update(
      "fixtures",
      markedBoth.map((id) => ({ id, fedByBoth: false })),
    );
  });

export const deleteObservation = (db, id) => db.write((tx) => tx.remove("observations", [id]));

/** Records that nothing was seen losing power. The rest is as for recordObservations. */
export const recordEmptyTest = (db, circuitId, draftAfter) =>
  db.write(async (tx) => {
    const circuit = houseOfCircuit(tx, circuitId).circuitById.get(circuitId);
    const id = await putRow(tx, "emptyTests", {
      circuitId,
      ...handleOf(circuit),
      observedAt: tx.now,
    });
    return withDraft(tx, describeEmptyTest(circuitId, id), draftAfter);
  });

export const deleteEmptyTest = (db, id) => db.write((tx) => tx.remove("emptyTests", [id]));
