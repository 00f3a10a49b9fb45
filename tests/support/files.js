import { readEnvelope } from "../../src/formats/backupEnvelope.js";
import { csvRows } from "../../src/formats/csv.js";
import { exportFile } from "../../src/formats/worksheetExport.js";
import { reportLine } from "../../src/formats/worksheetPlan.js";
import { readWorksheet } from "../../src/formats/worksheetReader.js";
import { describeHouse } from "../../src/rules/records/house.js";
import { backupFile, openBackup, restoreBackup } from "../../src/services/backups.js";
import { recordEmptyTest } from "../../src/services/observations.js";
import { deleteRoom } from "../../src/services/rooms.js";
import { importWorksheet } from "../../src/services/worksheets.js";
import { openTestDatabase, startProperty } from "./records.js";

export const HEADER = "panel,slot,poles,amps,voltage,label,room,fixture,watts,important";

export const BACKUP_V1 = "tests/fixtures/backup-v1.json";

/** Written by release 1.0.0, and never to be changed. The drafts belong to that database. */
export const FORMAT_1 = {
  database: "tests/fixtures/format-1/database.sqlite",
  backup: "tests/fixtures/format-1/backup.json",
  drafts: "tests/fixtures/format-1/drafts.json",
};

export const worksheetOf = (...rows) => [HEADER, ...rows].join("\n");

/** Imports text or bytes, into a new property of a new database unless told otherwise. */
export async function importFile(content, { db, ...target } = {}) {
  const into = db ?? (await openTestDatabase()).db;
  const worksheet = readWorksheet(Buffer.from(content));
  const { propertyId, plan } = await importWorksheet(into, worksheet, { name: "Home", ...target });
  return {
    db: into,
    propertyId,
    house: describeHouse(into.records, propertyId),
    skipped: plan.skipped.map(reportLine),
    adjusted: plan.adjusted.map(reportLine),
    plan,
    columns: worksheet.columns,
  };
}

export const cellsOf = (text, delimiter = ",") =>
  [...csvRows(text, delimiter)].map(({ cells }) => cells);

/** The export's rows below its header, without `status`. */
export const tenColumns = (house) =>
  cellsOf(new TextDecoder().decode(exportFile(house, 0).bytes))
    .slice(1)
    .map((cells) => cells.slice(0, 10));

export const backupOf = async (db, password = "test1234") =>
  (await backupFile(db, crypto, { password, repeated: password }, Date.now())).bytes;

export const restoreFrom = async (db, bytes, password = "test1234") =>
  restoreBackup(db, await openBackup(crypto, password, readEnvelope(bytes)));

/** A small house with a row in every table, a sub-panel and one conflict. */
export async function seedConflictHouse(db, name) {
  const home = await startProperty(db, name);
  const main = await home.panel({ location: "Basement", mainAmps: 200 });
  const feeder = await home.circuit(main, 2, { poles: 2, amps: 60, label: "Garage feed" });
  const garage = await home.panel({ name: "Garage", slotCount: 8, feederCircuitId: feeder });
  const counters = await home.circuit(main, 9, { label: "Counters", notes: "Two\nlines" });
  const freezer = await home.circuit(garage, "1B", { label: "Freezer" });
  const toaster = await home.fixture("Toaster", "Kitchen", { circuitId: counters, watts: 1200 });
  await home.fixture("Chest freezer", "Garage", { circuitId: freezer, important: true });
  await home.fixture("Doorbell", null, { watts: 7.5 });
  await home.observe(counters, toaster, "lost_power");
  await home.observe(counters, toaster, "still_on", { note: "Café test" });
  await recordEmptyTest(db, feeder);
  const attic = await home.room("Attic");
  await home.observe(freezer, { areaText: "Attic" }, "lost_power");
  await deleteRoom(db, attic);
  return home;
}
