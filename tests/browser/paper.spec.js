import { directoryDocument } from "../../src/formats/paper/directory.js";
import { reportDocument } from "../../src/formats/paper/report.js";
import { answerText } from "../../src/rules/evidence/answerText.js";
import { PLANNING_DISCLAIMER } from "../../src/rules/load/loadText.js";
import { deleteFixture } from "../../src/services/fixtures.js";
import { saveSetting } from "../../src/services/settings.js";
import { editCircuit } from "../logic/support/edits.js";
import { seedConflictHouse } from "../support/files.js";
import { seedLongestHouse, seedTandemHouse, seedWalkedHouse } from "../support/paperHouses.js";
import { openTestDatabase } from "../support/records.js";
import { seedSampleHouse } from "../support/sampleHouse.js";
import { leftEdges, LETTER, printedPages, show, smallestType } from "./support/paper.js";
import { expect, test } from "./support/test.js";

const seeded = async (seed) => seed((await openTestDatabase()).db);

const rowWith = (page, text) => page.locator("tr", { hasText: text });

// Fonts differ between machines, so each has a most: directory first, then report.
const HOUSES = {
  "the sample house": [seedSampleHouse, 6, 5],
  "the walked sample house": [seedWalkedHouse, 6, 7],
  "84 slots of tandems": [seedTandemHouse, 19, 30],
  "the longest names": [(db) => seedLongestHouse(db, [12]), 14, 20],
};

for (const [name, [seed, ...mostPages]] of Object.entries(HOUSES)) {
  test(`the directory and the report print whole at 9 pt or more: ${name}`, async ({ page }) => {
    const house = (await seeded(seed)).house();
    // The width between a Letter page's margins.
    await page.setViewportSize({ width: 709, height: 949 });
    for (const [at, write] of [directoryDocument, reportDocument].entries()) {
      await show(page, write, house);
      const pages = await printedPages(page);
      expect(new Set(pages)).toEqual(new Set([LETTER]));
      expect(pages.length).toBeLessThanOrEqual(mostPages[at]);
      expect(await smallestType(page.locator("body"))).toBeGreaterThanOrEqual(9);
      const tooWide = await page.$$eval("body, td, th", (parts) =>
        parts.filter((part) => part.scrollWidth > part.clientWidth + 1).map((part) => part.tagName),
      );
      expect(tooWide).toEqual([]);
    }
  });
}

test("the directory leads with the important equipment in large print, then has every answer", async ({
  page,
}) => {
  const house = (await seeded(seedWalkedHouse)).house();
  await show(page, directoryDocument, house);
  const important = page.locator(".important table");
  await expect(important.locator("tr")).toHaveCount(8);
  await expect(rowWith(important, "Oxygen")).toHaveText(
    /Oxygen concentrator\s*Main bedroom\s*Breaker 23A\s*Main panel · Basement\s*Confirmed. Lost power/,
  );
  expect(await smallestType(important)).toBeGreaterThanOrEqual(12.99);

  const printed = await page.$$eval(".room tbody tr", (rows) =>
    rows.map((row) =>
      [row.closest("table").querySelector("h3"), ...row.cells]
        .map((part) => part.textContent.replace("★\u00A0", ""))
        .join("|"),
    ),
  );
  const recorded = house.fixtures.map((fixture) =>
    [fixture.room.name, fixture.name, answerText(house, fixture), "Confirmed"].join("|"),
  );
  expect(printed.sort()).toEqual(recorded.sort());
  await expect(page.getByText(/^Conflict · shared room on Main 1\/3, Main 9/)).toBeVisible();
});

test("the directory shows doubt, unknowns and areas, and keeps a slot beside a Hebrew name", async ({
  page,
}) => {
  const home = await seeded(seedConflictHouse);
  await home.room("<img src=x> Porch");
  const circuitId = await home.circuit(await home.panel({ name: "לוח", upsideDown: true }), 17);
  await home.fixture("Pump", "Well", { circuitId, important: true });
  await show(page, directoryDocument, home.house());

  const rooms = page.locator(".room");
  await expect(rowWith(rooms, "Toaster")).toContainText("In doubt · Results disagree");
  await expect(rowWith(rooms, "Doorbell")).toContainText("Breaker unknown");
  await expect(rowWith(rooms, "Attic (area)")).toContainText("on Garage 1B");
  await expect(rooms.first()).toHaveText(/<img src=x> Porch\s*No fixtures recorded/);
  await expect(rowWith(page.locator(".important"), "Pump")).toContainText(
    /Breaker 17\?[^]*Right side, row 2 from the top\s*Not tested\./,
  );
  const edges = await leftEdges(rowWith(rooms, "Pump"), ["Listed on", "לוח", "17"]);
  expect(edges).toEqual(edges.toSorted((a, b) => a - b));
});

test("the report has the sample house's loads, and every conflict's observations", async ({
  page,
}) => {
  const house = (await seeded(seedWalkedHouse)).house();
  await show(page, reportDocument, house);
  await expect(rowWith(page, "window side")).toContainText(
    /20\sA · 120\sV.*At least 1800 W · 15.0 A\s*At least 75.0%.*Toaster · Kitchen · 1200 W · lost power/s,
  );
  await expect(page.locator("tr", { has: page.getByText("High", { exact: true }) })).toHaveCount(3);
  await expect(page.getByText("L1 209.1 A · L2 206.7 A")).toBeVisible();
  await expect(page.getByText(PLANNING_DISCLAIMER)).toHaveCount(2);

  const conflicts = house.circuits.flatMap((circuit) => circuit.conflicts);
  const seen = await page.locator(".seen").allTextContents();
  expect(seen).toHaveLength(conflicts.length);
  for (const [at, { observations }] of conflicts.entries()) {
    expect(seen[at]).toMatch(/, 20\d\d.* off · Lost power: [^]* off · Still on: /);
    for (const { subjectName } of observations) expect(seen[at]).toContain(subjectName);
  }
});

test("the report keeps notes, disagreements and oddities, also of what was deleted", async ({
  page,
}) => {
  const home = await seeded(seedConflictHouse);
  const panelId = home.house().panels[0].id;
  const pair = await home.circuit(panelId, 5, { poles: 2, amps: 15, multiWire: true });
  await home.fixture("Kettle", "Kitchen", { circuitId: pair, watts: 1500 });
  const [fan, moved] = [await home.fixture("Fan", "Den"), await home.circuit(panelId, 11)];
  for (const circuitId of [pair, moved]) await home.observe(circuitId, fan, "lost_power");
  await deleteFixture(home.db, fan);
  await editCircuit(home.db, moved, { startSlot: 13 });
  await show(page, reportDocument, home.house());

  await expect(rowWith(page, "Kettle")).toContainText("up to 83.3% on one leg, High");
  expect(await rowWith(page, "Counters").innerText()).toContain("Two\nlines");
  await expect(rowWith(page, "Garage feed")).toContainText("Nothing lost power");
  await expect(page.getByText("7.5 W · Breaker unknown")).toContainText("Doorbell");
  await expect(page.locator(".finding")).toHaveText([
    /Main 9 · Counters: Kitchen\s*Results disagree for Toaster(?=.*Lost power: Toaster).*Still on: Toaster\s*Café test/s,
    /Fan lost power on .*Main 5\/7 off · Lost power: Fan \(since deleted\)/s,
    /slot 11 off \(now Main 13\) · Lost power/,
  ]);
});

test("one tap on a schedule prints that panel, and Files prints all three documents", async ({
  app,
  context,
}) => {
  await context.addInitScript(() => {
    window.print = () => (window.top.printedText = document.body.textContent);
  });
  const printed = () => app.page.evaluate("window.printedText");
  await app.launchWith(async (db) => {
    await seedConflictHouse(db);
    await saveSetting(db, "units", "kilowatts");
  });
  await app.openPanel("Garage");
  await app.tap("Print the legend");
  await expect.poll(printed).toMatch(/^Garage panel/);
  expect(await printed()).not.toContain("Counters");

  await app.tap("Back");
  await app.menu("Files");
  await app.tap("Export room directory");
  await expect.poll(printed).toContain("Important equipment");
  await app.tap("Export report");
  await expect.poll(printed).toMatch(/Circuit report[^]*1\.2 kW/);
});
