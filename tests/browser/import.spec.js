import { readFileSync } from "node:fs";

import { seedConflictHouse, worksheetOf } from "../support/files.js";
import { rowsIn, savedAsCsv, sheet } from "../support/worksheets.js";
import { downloadWith, pickWith } from "./support/files.js";
import { readStoredDatabase } from "./support/storedDatabase.js";
import { expect, test } from "./support/test.js";

const seed = (db) => seedConflictHouse(db);

const storedRows = async (app, table) => [
  ...(await readStoredDatabase(app.page)).records[table].values(),
];

/** Presses a control that a long list may not have drawn yet. */
const reach = async (app, role, name) => app.press(await app.scrollTo(app.named(role, name)));

test("valid rows are imported and the report names the bad one", async ({ app }) => {
  await app.launchWith();
  const worksheet = worksheetOf(
    "Main,1,1,20,120,Counters,Kitchen,Toaster,1200,no",
    "Main,90,1,15,120,Porch,Outside,Porch light,12,no",
    "Main,2,2,30,240,<b>Dryer</b>,Laundry,Dryer,5000,no",
  );
  await pickWith(app, "Import worksheet", "Birch Road.csv", worksheet);
  await expect(app.field("Property name")).toHaveValue("Birch Road");
  await app.tap("Import");

  await expect(app.named("heading", "Import report")).toBeVisible();
  await expect(app.text("1 panel, 2 circuits, 2 rooms and 2 fixtures")).toBeVisible();
  await expect(app.text("row 3: slot 90 exceeds 42")).toBeVisible();
  await app.tap("Open property");
  await app.tap(/^Main/);
  await expect(app.breaker("1")).toContainText("Counters");
  await expect(app.breaker("2/4")).toContainText("<b>Dryer</b>");
});

test("the example imports, and a second import has nothing to add", async ({ app }) => {
  await app.launchWith();
  await app.menu("Files");
  await expect(app.button("Export CSV")).toBeDisabled();
  const { name, bytes } = await downloadWith(app, "Save an example");
  await pickWith(app, "Import worksheet", name, bytes);
  await app.tap("Import");
  await app.tap("Open property");
  await expect(app.button(/^Main/)).toBeVisible();

  await app.menu("Files");
  await pickWith(app, "Import worksheet", "renamed.csv", bytes);
  await expect(app.text("4 fixtures already there")).toBeVisible();
  await expect(app.button("Import")).toBeDisabled();
});

test("a refused file names its cause, and the preview offers the size that rows need", async ({
  app,
}) => {
  await app.launchWith(seed);
  const latin1 = Buffer.from(worksheetOf("Shed,1,1,20,120,Café"), "latin1");
  await pickWith(app, "Import worksheet", "shed.csv", latin1);
  await expect(app.text("Save As, then “CSV UTF-8”")).toBeVisible();

  await pickWith(app, "Choose a file", "shed.csv", worksheetOf("Shed,1,1,20", "Shed,51,1,20"));
  await app.field("Property name").fill("");
  await app.tap("Import");
  await expect(app.text("Enter a name for the property.")).toBeVisible();
  await app.choose("Import into", "Maple Street");
  await app.tap("Use 52 slots");
  await app.tap("Import");
  await expect(app.named("heading", "Import report")).toBeVisible();

  const { records } = await readStoredDatabase(app.page);
  expect([records.properties.size, records.circuits.size]).toEqual([1, 5]);
  expect([...records.panels.values()].at(-1)).toMatchObject({ name: "Shed", slotCount: 52 });
});

test("an export that was edited in a spreadsheet goes back into its property, with its history", async ({
  app,
}) => {
  const { db } = await app.launchWith(async (fresh) => {
    await seedConflictHouse(fresh, "Alder Lane");
    return seed(fresh);
  });
  await app.menu("Files");
  await app.choose("Property", "Maple Street");
  const { name, bytes } = await downloadWith(app, "Export CSV");
  const [feed, toaster, freezer] = rowsIn(bytes);
  const edited = savedAsCsv([
    { ...feed, label: "Garage panel", amps: 50 },
    { ...toaster, panel: "Garage", slot: "1B", label: "Freezer" },
    { ...freezer, watts: 150 },
    { panel: "Main", slot: 9, room: "Hall", fixture: "Lamp" },
  ]);

  await pickWith(app, "Import worksheet", name, edited);
  await expect(app.picker("Import into").locator("option:checked")).toHaveText("Maple Street");
  await expect(app.text("3 differences not ticked")).toBeVisible();
  await reach(app, "checkbox", /label, from Garage feed to Garage panel$/);
  await reach(app, "checkbox", /^Toaster.*breaker, from Main 9 · Counters to Garage 1B · Freezer$/);
  await expect(
    await app.scrollTo(app.named("checkbox", /watts, from none to 150 W$/)),
  ).toBeChecked();
  await app.tap("Import");
  await expect(app.text("3 changes to saved records")).toBeVisible();
  await expect(await app.scrollTo(app.named("heading", "Kept as saved"))).toBeVisible();

  await app.tap("Open property");
  await expect(app.button(/^Main/)).toBeVisible();
  await app.menu("Files");
  expect(rowsIn((await downloadWith(app, "Export CSV")).bytes)).toMatchObject([
    { label: "Garage panel", amps: "60" },
    { slot: "9", fixture: "Lamp", status: "Conflict" },
    { slot: "1B", fixture: "Toaster" },
    { slot: "1B", fixture: "Chest freezer", watts: "150" },
  ]);
  const { records } = await readStoredDatabase(app.page);
  expect([records.properties.size, records.fixtures.size]).toEqual([2, 7]);
  expect(records.observations).toEqual(db.records.observations);
});

test("a renamed fixture is asked about, and is left out until it is answered", async ({ app }) => {
  await app.launchWith(seed);
  const text = sheet(
    "slot,room,fixture",
    "9,Kitchen,Toaster oven",
    "9,Kitchen,Kettle",
    "5,Den,Lamp",
  );
  await pickWith(app, "Import worksheet", "Maple Street.csv", text);
  await app.tap("Import");
  await expect(app.dialog).toContainText("2 questions not answered");
  await app.tapInDialog("Go back");

  const question = await app.scrollTo(app.named("radiogroup", /^Row 2: Toaster oven/));
  await app.press(question.getByRole("radio", { name: /The same as Toaster/ }));
  await reach(app, "checkbox", /name, from Toaster to Toaster oven$/);
  await app.tap("Import");
  await expect(app.named("heading", "Import report")).toBeVisible();
  const names = (await storedRows(app, "fixtures")).map(({ name }) => name);
  expect(names).toEqual(["Toaster oven", "Chest freezer", "Doorbell", "Kettle", "Lamp"]);
});

test("someone's own columns are shown with a sample, and a new panel is named and fed", async ({
  app,
}) => {
  await app.launchWith(seed);
  const text = sheet("Ckt,Pencil,Breaker,Name", "1,Bench,20 A,Old", "2,Lamps,15 A,Old");
  await pickWith(app, "Import worksheet", "Maple Street.csv", text);
  await expect(app.picker("Column C “Breaker”")).toHaveValue("amps");
  await expect(app.text("For example “Bench”")).toBeVisible();
  await app.choose("Column B “Pencil”", "Label");

  await app.scrollTo(app.picker("Import as"));
  await app.choose("Import as", "A new panel");
  await app.field("Panel name").fill("Shed");
  await app.choose("Fed by", "Main 2/4 · Garage feed");
  await app.tap("Import");
  await expect(await app.scrollTo(app.text("fed by Main 2/4"))).toContainText("Shed: 42 slots");
  expect((await storedRows(app, "circuits")).slice(3)).toMatchObject([
    { label: "Bench", amps: 20 },
    { label: "Lamps", amps: 15 },
  ]);
});

test("markup and formulas in a file stay text", async ({ app }) => {
  await app.launchWith();
  await pickWith(
    app,
    "Import worksheet",
    "Birch Road.csv",
    readFileSync("tests/fixtures/worksheets/bad-rows.csv"),
  );
  await expect(await app.scrollTo(app.text("<b>Lamp</b> (Office)"))).toBeVisible();
  await expect(app.text("Main 17 · =2+3")).toBeVisible();
});

test("merged cells are offered, and the usual important names are asked about", async ({ app }) => {
  await app.launchWith();
  const text = sheet(
    "Breaker,Room,Device",
    "1,Kitchen,Fridge",
    ",,Freezer",
    "4,Bedroom,Oxygen concentrator",
  );
  await pickWith(app, "Import worksheet", "Birch Road.csv", text);
  await expect(app.text("1 blank slot and 1 blank room")).toBeVisible();
  await reach(app, "checkbox", /^Blank slots and rooms are the same as above/);
  await reach(app, "checkbox", /^Freezer \(Kitchen\) on Main 1/);
  await app.tap("Import");
  await expect(app.named("heading", "Import report")).toBeVisible();
  await expect(app.text("2 fixtures marked important by name")).toBeVisible();
  expect(await storedRows(app, "fixtures")).toMatchObject(
    [true, false, true].map((important) => ({ important, circuitId: expect.any(String) })),
  );
});

test("ticking all differences leaves a fixture important", async ({ app }) => {
  await app.launchWith(seed);
  const text = sheet(
    "panel,slot,amps,label,room,fixture,important",
    "Garage,1B,15,Cold store,Garage,Chest freezer,no",
  );
  await pickWith(app, "Import worksheet", "Maple Street.csv", text);
  await reach(app, "button", "Tick the 2 without a warning");
  await app.tap("Import");
  await expect(app.named("heading", "Import report")).toBeVisible();
  await expect(app.text("2 changes to saved records")).toBeVisible();
  expect((await storedRows(app, "fixtures"))[1]).toMatchObject({
    name: "Chest freezer",
    important: true,
  });
});

test("a list of another panel is pointed out, and gets a panel of its own", async ({ app }) => {
  await app.launchWith(seed);
  await pickWith(
    app,
    "Import worksheet",
    "Maple Street.csv",
    sheet("slot,label", "2,Saw", "9,Lathe"),
  );
  await expect(app.text("does not look like the saved panel Main")).toBeVisible();
  await app.tap("Import");
  await expect(app.named("heading", "Import report")).toBeVisible();
  await expect(app.text("1 panel and 2 circuits")).toBeVisible();
});
