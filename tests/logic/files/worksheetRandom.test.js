import * as fc from "fast-check";

import { IS_NEW, LEAVE_OUT } from "../../../src/formats/worksheet/matching.js";
import { exportFile } from "../../../src/formats/worksheetExport.js";
import { readWorksheet } from "../../../src/formats/worksheetReader.js";
import { InputError } from "../../../src/rules/records/inputError.js";
import { previewImport } from "../../../src/services/worksheets.js";
import { backupOf, importFile, restoreFrom, worksheetOf } from "../../support/files.js";
import { openTestDatabase, openTestHome } from "../../support/records.js";
import { editCircuit, editFixture, editPanel } from "../support/edits.js";
import { OPERATIONS } from "../support/recordOperations.js";

const { deleteProperty, deleteFixture, ...KEEPING_FIXTURES } = OPERATIONS;

const EDITS = {
  ...KEEPING_FIXTURES,
  renamePanel: {
    needs: ["panel"],
    run: ({ db, panel, name }) => editPanel(db, panel.id, { name }),
  },
  relabel: {
    needs: ["circuit"],
    run: ({ db, circuit, name, slot }) => editCircuit(db, circuit.id, { label: name, amps: slot }),
  },
  rateFixture: {
    needs: ["fixture"],
    run: ({ db, fixture, slot }) =>
      editFixture(db, fixture.id, { watts: slot > 2 ? slot : null, important: slot > 4 }),
  },
};

const NAMES = ["Den", "Hall", "Lamp", "Outlet", "Attic"];

const editsFrom = (operations) =>
  fc.array(
    fc.record({
      operation: fc.constantFrom(...Object.values(operations)),
      name: fc.constantFrom(...NAMES),
      slot: fc.integer({ min: 1, max: 6 }),
      result: fc.constantFrom("lost_power", "still_on"),
      pick: fc.nat(),
    }),
    { maxLength: 12, size: "max" },
  );

async function edit(home, edits) {
  for (const { operation, pick, ...values } of edits) {
    const house = home.house();
    const one = (rows, salt) => rows[Math.floor(pick / salt) % rows.length];
    const chosen = {
      panel: one(house.panels, 1),
      circuit: one(house.circuits, 3),
      room: one(house.rooms, 17),
      fixture: one(house.fixtures, 101),
      observation: one([...home.db.records.observations.values()], 7),
    };
    if (operation.needs?.some((name) => !chosen[name])) continue;
    await operation.run({ db: home.db, home, house, ...values, ...chosen }).catch((error) => {
      if (!(error instanceof InputError)) throw error;
    });
  }
}

async function furnishedHome(edits) {
  const home = await openTestHome();
  for (const slot of [1, 2, 3]) {
    const circuitId = await home.circuit(home.panelId, slot, { label: NAMES[slot] });
    for (const name of ["Outlet", NAMES[slot]])
      await home.fixture(name, NAMES[slot % 2], { circuitId });
  }
  await edit(home, edits);
  return home;
}

/** Every saved row is as it was, but for the columns of the changes that were accepted. */
function expectOnlyAccepted(before, after, { changes }) {
  for (const [table, rows] of Object.entries(before)) {
    for (const [id, row] of rows) {
      const own = changes.filter((change) => change.id === id && change.isAccepted);
      const columns = own.flatMap(({ values }) => [...Object.keys(values), "updatedAt"]);
      const rest = (some) => Object.entries(some).filter(([column]) => !columns.includes(column));
      expect(rest(after[table].get(id))).toEqual(rest(row));
    }
  }
  expect(after.observations).toBe(before.observations);
}

test("an export imported straight back changes nothing, and asks nothing", async () => {
  await fc.assert(
    fc.asyncProperty(editsFrom({ ...EDITS, deleteFixture }), async (edits) => {
      const home = await furnishedHome(edits);
      const before = home.db.records;
      const { plan } = await importFile(exportFile(home.house(), 0).bytes, home);
      expect(plan).toMatchObject({ changes: [], questions: [], skipped: [], adjusted: [] });
      expect(home.db.records).toBe(before);
    }),
    { seed: 7, numRuns: 40 },
  );
});

test("after edits in the app, an export adds no second fixture and replaces no value", async () => {
  await fc.assert(
    fc.asyncProperty(editsFrom(EDITS), editsFrom(EDITS), async (earlier, later) => {
      const home = await furnishedHome(earlier);
      const { bytes } = exportFile(home.house(), 0);
      await edit(home, later);
      const before = home.db.records;
      const { plan } = await importFile(bytes, home);
      expect([...home.db.records.fixtures.keys()]).toEqual([...before.fixtures.keys()]);
      for (const { isAccepted, from } of plan.changes) if (isAccepted) expect(from).toBeNull();
      expectOnlyAccepted(before, home.db.records, plan);
    }),
    { seed: 7, numRuns: 80 },
  );
});

const randomSheet = fc
  .array(
    fc.tuple(
      ...[
        ["Main", "main", "", "Shed"],
        ["1", "3", "5", "1/3", "1A", "1B", "2", "3B", "50", "?"],
        ["", "", "", "1", "2", "x"],
        ["", "15", "30"],
        ["", "", "", "120", "208", "240", "120/240"],
        ["", "Den", "Dryer", "(cont.)", "Shed panel"],
        ["", "Den", "den", "Hall"],
        ["", "Lamp", "Outlet"],
        ["", "9"],
        ["", "yes", "no"],
      ].map((cells) => fc.constantFrom(...cells)),
    ),
    { maxLength: 14, size: "max" },
  )
  .map((rows) => worksheetOf(...rows.map((cells) => cells.join(","))));

test("any file adds nothing a second time, whatever was edited or deleted in between", async () => {
  await fc.assert(
    fc.asyncProperty(randomSheet, editsFrom({ ...EDITS, deleteFixture }), async (text, edits) => {
      const home = await openTestHome();
      await importFile(text, home);
      // With a further empty line it is another file to the app, and must be matched row by row.
      const afterFirst = home.db.records;
      await importFile(`${text}\n`, home);
      expect(home.db.records).toEqual(afterFirst);

      await edit(home, edits);
      const before = home.db.records;
      fc.pre(before.circuits.size + before.fixtures.size > 0);
      await importFile(text, home);
      expect(home.db.records).toEqual(before);
    }),
    { seed: 7, numRuns: 80 },
  );
});

test("any answers and ticks change only what was accepted, and leave records that can be restored", async () => {
  await fc.assert(
    fc.asyncProperty(
      randomSheet,
      editsFrom(EDITS),
      fc.infiniteStream(fc.nat()),
      async (text, edits, rolls) => {
        const home = await furnishedHome(edits);
        const any = (options) => options[rolls.next().value % options.length];
        const preview = (choices) =>
          previewImport(home.db, readWorksheet(Buffer.from(text)), { ...home, choices });
        const answers = new Map(
          preview({}).questions.map(({ key, candidates }) => [
            key,
            any([IS_NEW, LEAVE_OUT, ...candidates.map(({ id }) => id)]),
          ]),
        );
        const decisions = new Map(
          preview({ answers }).changes.map(({ key }) => [key, any([true, true, false])]),
        );
        const before = home.db.records;
        const { plan } = await importFile(text, { ...home, choices: { answers, decisions } });
        for (const { key, isAccepted } of plan.changes) expect(isAccepted).toBe(decisions.get(key));
        expectOnlyAccepted(before, home.db.records, plan);

        const { db } = await openTestDatabase();
        await restoreFrom(db, await backupOf(home.db));
        expect(db.records).toEqual(home.db.records);
      },
    ),
    { seed: 7, numRuns: 25 },
  );
});
