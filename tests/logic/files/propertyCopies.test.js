import * as fc from "fast-check";

import { readEnvelope, unsealBackup } from "../../../src/formats/backupEnvelope.js";
import { reportDocument } from "../../../src/formats/paper/report.js";
import { answerText } from "../../../src/rules/evidence/answerText.js";
import { lookText } from "../../../src/rules/evidence/conflictText.js";
import {
  filedRoomText,
  subjectText,
  testedAsText,
} from "../../../src/rules/evidence/historyText.js";
import { describeHouse } from "../../../src/rules/records/house.js";
import { backupFile, openBackup, restoreBackup } from "../../../src/services/backups.js";
import { deleteFixture } from "../../../src/services/fixtures.js";
import { recordEmptyTest, recordObservations } from "../../../src/services/observations.js";
import { deletePanel } from "../../../src/services/panels.js";
import { addFromBackup } from "../../../src/services/propertyCopies.js";
import { deleteRoom } from "../../../src/services/rooms.js";
import { briefedSetting, readSetting, saveSetting } from "../../../src/services/settings.js";
import { seedConflictHouse } from "../../support/files.js";
import { enterPlan, housePlans } from "../../support/housePlans.js";
import { openTestDatabase, startProperty } from "../../support/records.js";
import { editCircuit } from "../support/edits.js";

const PASSWORD = "test1234";

const envelopeOf = async (db, propertyId) =>
  readEnvelope(
    (await backupFile(db, crypto, { propertyId, password: PASSWORD, repeated: PASSWORD }, 5)).bytes,
  );

const opened = async (db, propertyId) =>
  openBackup(crypto, PASSWORD, await envelopeOf(db, propertyId));

/** Leaves observations that name a deleted fixture, room and panel, and several of one moment. */
async function addHistory(home) {
  const { db } = home;
  const { fixtures, rooms, panels } = home.house();
  const oldPanel = await home.panel({ name: "Old" });
  const circuitId = await home.circuit(oldPanel, 1);
  const subjects = [...fixtures.map(({ id }) => ({ fixtureId: id })), { areaText: "Loft" }];
  await recordObservations(db, {
    circuitId,
    subjects: subjects.map((subject) => ({ ...subject, result: "lost_power" })),
  });
  await recordEmptyTest(db, circuitId);
  await editCircuit(db, circuitId, { panelId: panels[1].id });
  await deletePanel(db, oldPanel);
  if (fixtures[0]) await deleteFixture(db, fixtures[0].id);
  if (rooms[0]) await deleteRoom(db, rooms[0].id);
}

const asRead = (house) => ({
  tally: house.tally,
  looks: house.looks.map((look) => lookText(house, look)),
  answers: house.fixtures.map((one) => [one.name, one.answer.kind, answerText(house, one)]),
  circuits: house.circuits.map((circuit) => ({
    status: [circuit.slotName, circuit.status, circuit.reason, circuit.load],
    paths: circuit.paths.map(({ name, status, reason }) => [name, status, reason]),
    history: [...circuit.observations, ...circuit.emptyTests].map((test) => [
      test.observedAt,
      test.result,
      subjectText(house, test),
      filedRoomText(house, test),
      testedAsText(circuit, test),
    ]),
  })),
  report: reportDocument(Object.create(house, { name: { value: "" } }), 0).html,
});

test("an added property has the same statuses, answers and history, and no saved row changes", () =>
  fc.assert(
    fc.asyncProperty(housePlans, housePlans, async (plan, otherPlan) => {
      const { db } = await openTestDatabase();
      await enterPlan(db, otherPlan, "Neighbour");
      const home = await enterPlan(db, plan);
      await addHistory(home);
      const backup = await opened(db, home.propertyId);
      const { records, settings } = db;
      const [original, before] = [asRead(home.house()), structuredClone(records)];

      // Into the device that it came from, where every old id is taken.
      const [copy] = await addFromBackup(db, backup, [home.propertyId]);

      expect(asRead(describeHouse(db.records, copy.id))).toEqual(original);
      expect(asRead(home.house())).toEqual(original);
      expect(db.settings).toBe(settings);
      for (const [table, rows] of Object.entries(before)) {
        const now = [...db.records[table].values()];
        expect(now.slice(0, rows.size)).toEqual([...rows.values()]);
        expect(now).toHaveLength(rows.size + backup.records[table].size);
        expect(JSON.stringify(now.slice(rows.size))).not.toContain(home.propertyId);
      }
      expect((await opened(db)).records).toEqual(db.records);
    }),
    { seed: 16, numRuns: 20 },
  ));

test("a backup of one property holds no trace of another", async () => {
  const { db } = await openTestDatabase();
  const other = await seedConflictHouse(db, "Secret Lane");
  await saveSetting(db, briefedSetting(other.propertyId), 1);
  const otherIds = Object.values(db.records).flatMap((rows) => [...rows.keys()]);
  const home = await seedConflictHouse(db);

  const contents = await unsealBackup(crypto, PASSWORD, await envelopeOf(db, home.propertyId));
  const text = JSON.stringify(contents);
  expect([...otherIds, "Secret Lane"].filter((trace) => text.includes(trace))).toEqual([]);
  for (const table of Object.keys(db.records)) {
    expect(contents.tables[table]).toHaveLength(db.records[table].size / 2);
  }
});

test("only the chosen properties are added, each under a name of its own", async () => {
  const { db } = await openTestDatabase();
  const name = "W".repeat(80);
  const [{ propertyId }] = [await startProperty(db, name), await startProperty(db, "Other")];
  const backup = await opened(db);
  await addFromBackup(db, backup, [propertyId]);
  await addFromBackup(db, backup, [propertyId]);
  expect([...db.records.properties.values()].map((row) => row.name)).toEqual([
    name,
    "Other",
    `${"W".repeat(73)} (copy)`,
    `${"W".repeat(71)} (copy 2)`,
  ]);
  await expect(addFromBackup(db, backup, [])).rejects.toThrow("Tick a property");
});

test("replacing all data with one property keeps the device's appearance and units", async () => {
  const { db } = await openTestDatabase();
  const { propertyId } = await seedConflictHouse(db);
  await startProperty(db, "Other");
  await saveSetting(db, "appearance", "dark");
  await restoreBackup(db, await opened(db, propertyId));
  expect([...db.records.properties.keys()]).toEqual([propertyId]);
  expect(readSetting(db, "appearance")).toBe("dark");
});
