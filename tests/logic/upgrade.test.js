import { readFileSync } from "node:fs";

import { openMemoryConnection } from "../../scripts/support/memoryConnection.js";
import { openDatabase } from "../../src/database/database.js";
import { migrate } from "../../src/database/migrations.js";
import { isOld } from "../../src/rules/evidence/observations.js";
import { describeHouse } from "../../src/rules/records/house.js";
import { deleteCircuit } from "../../src/services/circuits.js";
import { deleteProperty } from "../../src/services/properties.js";
import { deleteRoom } from "../../src/services/rooms.js";
import { DRAFT_SETTING, readSetting } from "../../src/services/settings.js";
import { saveResult } from "../../src/store/walkdownThunks.js";
import { FORMAT_1, restoreFrom } from "../support/files.js";
import { openTestDatabase } from "../support/records.js";
import { editPanel, editRoom } from "./support/edits.js";
import { createWalker } from "./support/walker.js";

const FROZEN = readFileSync(FORMAT_1.database);
const DRAFTS = JSON.parse(readFileSync(FORMAT_1.drafts));
const TABLES_1 = [
  "properties",
  "panels",
  "circuits",
  "rooms",
  "deletedRooms",
  "fixtures",
  "observations",
];

const openFrozen = () => openMemoryConnection(Buffer.from(FROZEN));

async function rowsIn(connection, tables = TABLES_1) {
  const rows = {};
  for (const table of tables) {
    rows[table] = await connection.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`);
  }
  return rows;
}

const pragma = async (connection, name) =>
  Object.values(await connection.getFirstAsync(`PRAGMA ${name}`))[0];

const birchRoad = (db) => describeHouse(db.records, DRAFTS.result.propertyId);

describe("the first release’s database", () => {
  test("opens row for row, with its settings", async () => {
    const connection = await openFrozen();
    const { settings, ...before } = await rowsIn(connection, [...TABLES_1, "settings"]);
    const db = await openDatabase(connection);
    expect(Object.values(before).map((rows) => rows.length)).toEqual([2, 4, 11, 6, 1, 11, 12]);
    expect(await rowsIn(connection)).toMatchObject(before);
    for (const row of settings.filter(({ key }) => key !== DRAFT_SETTING)) {
      expect(db.settings.get(row.key)).toEqual(row);
    }
    expect(await pragma(connection, "user_version")).toBe(2);
    expect(await pragma(connection, "integrity_check")).toBe("ok");
  });

  test("makes no observation old that was not", async () => {
    const { circuits } = birchRoad(await openDatabase(await openFrozen()));
    const each = (judge) =>
      circuits.flatMap((circuit) => circuit.observations.map((one) => judge(one, circuit)));
    expect(each(isOld)).toEqual(each((one, { slotName }) => one.slotName !== slotName));
    expect(each(isOld)).toContain(false);
  });

  test("ends with the schema of a new one", async () => {
    const schemaOf = async (connection) => {
      await openDatabase(connection);
      return connection.getAllAsync("SELECT name, sql FROM sqlite_schema ORDER BY name");
    };
    expect(await schemaOf(await openFrozen())).toEqual(
      await schemaOf(await openMemoryConnection()),
    );
  });

  test("keeps its conflicts, its guards and its cascades, and takes unknown amps", async () => {
    const connection = await openFrozen();
    const db = await openDatabase(connection);
    const { circuits, panels } = birchRoad(db);
    const reasons = (label) =>
      circuits.find((c) => c.label === label).conflicts.map((c) => c.reason);
    expect([reasons("Counters"), reasons("Den")]).toEqual([["disagree"], ["shared_room"]]);

    await expect(connection.execAsync("UPDATE observations SET note = 'x'")).rejects.toThrow(
      "cannot be changed",
    );
    await expect(
      connection.execAsync("REPLACE INTO observations SELECT * FROM observations"),
    ).rejects.toThrow("cannot be replaced");
    await connection.execAsync("UPDATE circuits SET amps = NULL");
    await deleteCircuit(db, panels[1].feeder.id);
    expect(birchRoad(db)).toMatchObject({
      tally: { observations: 11 },
      panels: [{}, { feeder: null }],
    });
  });

  test.each([
    ["renamed", (db, { id }) => editRoom(db, id, { name: "Nook" }), "Nook"],
    ["deleted", (db, { id }) => deleteRoom(db, id), "Kid's closet (deleted room)"],
  ])(
    "shows the conflict that two spellings of a room hid, also once it is %s",
    async (_, change, name) => {
      const db = await openDatabase(await openFrozen());
      const paths = () => birchRoad(db).circuits.find(({ label }) => label === "Closet").paths;
      const closets = birchRoad(db).rooms.filter((room) => room.name.startsWith("Kid"));
      expect(closets).toMatchObject([{ fixtures: [{ name: "Closet light" }, { name: "Outlet" }] }]);
      expect(paths()).toMatchObject([{ status: "conflict" }]);
      await change(db, closets[0]);
      expect(paths().filter(({ status }) => status === "conflict")).toMatchObject([{ name }]);
      expect(birchRoad(db).rooms.filter((room) => room.name.startsWith("Kid"))).toEqual([]);
    },
  );

  test("lets either of two panels whose names differ by a quote be edited", async () => {
    const db = await openDatabase(await openFrozen());
    const twins = [...db.records.panels.values()].filter(({ name }) => name.startsWith("Owner"));
    for (const { id } of twins) await editPanel(db, id, { location: "Porch" });
    expect(twins.map(({ id }) => db.records.panels.get(id).location)).toEqual(["Porch", "Porch"]);
  });

  test("stays at format 1, whole, whichever statement of the upgrade fails", async () => {
    const everything = [...TABLES_1, "settings", "sqlite_schema"];
    const withoutPages = async (connection) =>
      JSON.stringify(await rowsIn(connection, everything), (key, value) =>
        key === "rootpage" ? 0 : value,
      );
    const vacuumed = await openFrozen();
    await vacuumed.execAsync("VACUUM");
    const expected = [await withoutPages(await openFrozen()), await withoutPages(vacuumed)];

    let failures = 0;
    for (; ; failures += 1) {
      const connection = await openFrozen();
      const outcome = await migrate(failingAt(connection, failures)).catch((error) => error);
      if (!outcome) break;
      expect(outcome.message).toBe("disk full");
      expect(await pragma(connection, "user_version")).toBe(1);
      expect(expected).toContain(await withoutPages(connection));
    }
    expect(failures).toBeGreaterThan(8);
  });

  test("is not upgraded if a row would be left without its parent", async () => {
    const connection = await openFrozen();
    await connection.execAsync("DELETE FROM circuits WHERE label = 'Den'");
    await expect(openDatabase(connection)).rejects.toThrow("lost its row in circuits");
    expect(await pragma(connection, "user_version")).toBe(1);
  });

  test("no longer holds text that was deleted before or after the upgrade", async () => {
    const connection = await openFrozen();
    const db = await openDatabase(connection);
    await deleteProperty(db, birchRoad(db).id);
    const file = Buffer.from(connection.sqlite.export());
    for (const text of ["under the blue pot", "Tried the lower half", "Ceiling fan"]) {
      expect([FROZEN.includes(text), file.includes(text)]).toEqual([true, false]);
    }
  });
});

function failingAt(connection, nth) {
  let calls = 0;
  const failing =
    (method) =>
    (...args) =>
      calls++ === nth ? Promise.reject(new Error("disk full")) : connection[method](...args);
  return Object.fromEntries(["execAsync", "runAsync", "getFirstAsync"].map((m) => [m, failing(m)]));
}

test("the first release’s backup restores row for row", async () => {
  const { db, connection } = await openTestDatabase();
  await restoreFrom(db, readFileSync(FORMAT_1.backup));
  expect(await rowsIn(connection)).toMatchObject(await rowsIn(await openFrozen()));
  expect(db.records).toEqual((await openDatabase(await openFrozen())).records);
  expect(readSetting(db, "units")).toBe("kilowatts");
});

describe("the first release’s walkdown", () => {
  async function resume(text) {
    const connection = await openFrozen();
    await connection.runAsync("UPDATE settings SET value = ? WHERE key = ?", [text, DRAFT_SETTING]);
    const walker = createWalker({
      db: await openDatabase(connection),
      propertyId: DRAFTS.result.propertyId,
    });
    const reminded = walker.reminded().map(({ slotName, state }) => `${slotName} ${state}`);
    await walker.open();
    return { walker, reminded };
  }

  const BOTH = ["11 off", "13 asked"];

  test.each([
    ["circuit", "circuit", []],
    ["warning", "warning", []],
    ["switchOff", "didYouSwitch", ["11 asked"]],
    ["fixture", "fixture", ["11 off"]],
    ["nextBreaker", "didYouSwitch", BOTH],
    ["switchBack", "switchBack", BOTH],
    ["result", "result", BOTH],
    ["inherited", "switchBack", BOTH],
  ])("left at %s resumes at %s", async (left, stage, breakers) => {
    const { walker, reminded } = await resume(JSON.stringify(DRAFTS[left]));
    expect([walker.stage(), reminded]).toEqual([stage, breakers]);
  });

  test("saves what had been entered", async () => {
    const { walker } = await resume(JSON.stringify(DRAFTS.result));
    await walker.press(saveResult("more"));
    const saved = walker.circuit().observations.filter(({ note }) => note === "Went out at once");
    expect(saved.map((o) => `${o.subjectName} ${o.result}`).sort()).toEqual([
      "Landing lost_power",
      "Reading light lost_power",
    ]);
  });

  const fields = Object.keys(DRAFTS.result).filter((field) => field !== "off");

  test.each(fields)("keeps its reminder with %s missing or spoiled", async (field) => {
    for (const value of [undefined, [7]]) {
      const { walker, reminded } = await resume(
        JSON.stringify({ ...DRAFTS.result, [field]: value }),
      );
      expect(reminded).toEqual(BOTH);
      expect(["result", "fixture", "circuit", "switchBack"]).toContain(walker.stage());
    }
  });

  test.each(["", "{", "null", "[]", '{"off":7}'])("%j does not keep the user out", async (text) => {
    expect((await resume(text)).walker.stage()).toBe("circuit");
  });
});
