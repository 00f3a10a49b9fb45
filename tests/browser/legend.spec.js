import { legendDocument } from "../../src/formats/paper/legend.js";
import { editCircuit } from "../logic/support/edits.js";
import { seedConflictHouse } from "../support/files.js";
import { seedLongestHouse, seedTandemHouse, seedWalkedHouse } from "../support/paperHouses.js";
import { openTestDatabase, openTestHome } from "../support/records.js";
import { seedSampleHouse } from "../support/sampleHouse.js";
import { leftEdges, LETTER, printedPages, show, smallestType } from "./support/paper.js";
import { expect, test } from "./support/test.js";

const newDatabase = async () => (await openTestDatabase()).db;

const cellOf = (page, slotName) =>
  page.locator(".cell", { has: page.getByText(slotName, { exact: true }) }).first();

/** Text that leaves its cell or its line, or runs into the rating. */
const spilledTexts = (page) =>
  page.$$eval(".entry, .slot, .line", (parts) =>
    parts
      .filter(
        (part) =>
          part.scrollWidth > part.clientWidth + 1 ||
          (part.matches(".line")
            ? part.scrollHeight > part.clientHeight + 2
            : part.offsetHeight > part.parentElement.offsetHeight),
      )
      .map((part) => part.textContent),
  );

const HOUSES = {
  "the sample house": seedSampleHouse,
  "the walked sample house": seedWalkedHouse,
  "42 slots of tandems": (db) => seedTandemHouse(db, 42),
  "84 slots of tandems": seedTandemHouse,
  "the longest names on small panels": (db) => seedLongestHouse(db, [2, 4, 12, 20]),
  "the longest names on 42 slots": (db) => seedLongestHouse(db, [42]),
  "the longest names on 84 slots": (db) => seedLongestHouse(db, [84]),
};

for (const [name, seed] of Object.entries(HOUSES)) {
  test(`each panel fills one Letter page in readable type: ${name}`, async ({ page }) => {
    const house = (await seed(await newDatabase())).house();
    await show(page, legendDocument, house);
    expect(await printedPages(page)).toEqual(house.panels.map(() => LETTER));
    expect(await spilledTexts(page)).toEqual([]);
    for (const [at, sheet] of (await page.locator("section").all()).entries()) {
      expect(await smallestType(sheet)).toBeGreaterThanOrEqual(
        house.panels[at].slotCount <= 42 ? 7 : 6,
      );
      // A page on iOS is 765 by 990.
      const { width, height } = await sheet.boundingBox();
      expect([width < 765, height > 950 && height < 990]).toEqual([true, true]);
    }
  });
}

test("the walked sample house has every fixture under its breaker, the important ones first", async ({
  page,
}) => {
  const house = (await seedWalkedHouse(await newDatabase(), { withLabels: false })).house();
  await show(page, legendDocument, house);
  for (const { name, room, circuit } of house.fixtures) {
    const sheet = page.locator("section").nth(house.panels.indexOf(circuit.panel));
    const slot = page.getByText(circuit.slotName, { exact: true });
    await expect(sheet.locator(".cell", { has: slot })).toContainText(name);
    await expect(sheet.locator(".cell", { has: slot })).toContainText(room.name);
  }
  await expect(cellOf(page, "23A").locator(".feeds")).toHaveText(
    /^★\sOxygen concentrator \(Main bedroom\); Main bedroom: Lamp,/,
  );
  await expect(page.locator(".cell", { hasText: /[?†]/ })).toHaveCount(0);
});

test("what does not fit points to the directory, and important fixtures go last", async ({
  page,
}) => {
  const home = await openTestHome({ slotCount: 84 });
  for (let slot = 1; slot <= 84; slot += 1) {
    const circuitId = await home.circuit(home.panelId, slot, { label: "Outlets" });
    const count = slot === 1 ? 30 : 8;
    for (let at = 1; at <= count; at += 1) {
      await home.fixture(`Standing lamp ${at}`, `Room ${at % 6}`, { circuitId });
    }
    if (slot === 1) await home.fixture("Ventilator", "Den", { circuitId, important: true });
  }
  await show(page, legendDocument, home.house());
  await expect(cellOf(page, "1").locator(".feeds")).toHaveText(
    /^\[Unverified\] ★\sVentilator\? \(Den\); Room.* \+30†$/,
  );
  await expect(page.getByText("† Shortened: the room directory has the rest.")).toBeVisible();
  expect(await spilledTexts(page)).toEqual([]);
});

test("nothing reads as confirmed that was not seen on that handle", async ({ page }) => {
  const home = await openTestHome();
  const onSlot = async (slot, name) => {
    const circuitId = await home.circuit(home.panelId, slot, { label: `${name} outlet` });
    const fixtureId = await home.fixture(name, `${name} room`, { circuitId });
    await home.observe(circuitId, fixtureId, "lost_power");
    return { circuitId, fixtureId };
  };
  const [pump, fan, saw] = [
    await onSlot(1, "Pump"),
    await onSlot(2, "Fan"),
    await onSlot(4, "Saw"),
  ];
  await home.observe(pump.circuitId, { areaText: "Loft" }, "lost_power");
  await home.circuit(home.panelId, 3);
  await editCircuit(home.db, pump.circuitId, { startSlot: 3 }, { swap: true });
  await home.fixture("Heater", "Fan room", { circuitId: fan.circuitId });
  await home.observe(await home.circuit(home.panelId, 6), saw.fixtureId, "lost_power");
  await home.fixture("Ventilator", "Den", { important: true });
  await show(page, legendDocument, home.house());

  const feeds = (slot) => cellOf(page, slot).locator(".feeds");
  await expect(feeds("3")).toHaveText("[Not confirmed in this slot] Pump room: Pump?; Loft?");
  await expect(feeds("2")).toHaveText("Fan room: Fan, Heater?");
  await expect(feeds("4")).toHaveText("[Needs a look] Saw room: Saw (also on 6)");
  await expect(page.getByText("★ Breaker unknown for Ventilator.")).toBeVisible();
});

test("the legend is laid out like the panel, marks doubt in words and keeps text as text", async ({
  page,
}) => {
  const home = await seedConflictHouse(await newDatabase(), "<u>Home</u> & co");
  const hostile = '<img src=x onerror="alert(1)">';
  await home.circuit(home.house().panels[0].id, 1, { label: hostile, amps: "" });
  await show(page, legendDocument, home.house());

  const [main, garage] = await page.locator("section").all();
  await expect(main).toContainText(/<u>Home<\/u> & co · .*2027/);
  await expect(cellOf(page, "1")).toContainText(`${hostile} ? A`);
  await expect(cellOf(page, "9")).toContainText("20 A [Conflict] Kitchen: Toaster (in doubt)");
  await expect(cellOf(page, "2/4")).toContainText(
    "[Unverified] ★ Chest freezer? (Garage); Feeds Garage panel",
  );
  await expect(garage).toContainText("Fed by Main 2/4");
  await expect(garage).toContainText("Never open the panel cover");
  await expect(page.locator("img, u")).toHaveCount(0);

  const [one, feed, three, nine] = await Promise.all(
    ["1", "2/4", "3", "9"].map((slot) => cellOf(page, slot).boundingBox()),
  );
  expect([feed.y, feed.height]).toEqual([one.y, one.height + three.height]);
  expect(feed.x).toBeCloseTo(one.x + one.width);
  expect([nine.x, nine.y > three.y]).toEqual([one.x, true]);
});

test("numbering down each column and upside-down mounting move the cells", async ({ page }) => {
  const home = await openTestHome({ slotCount: 8, numbering: "down_columns", upsideDown: true });
  await show(page, legendDocument, home.house());
  expect((await page.locator(".slot").allTextContents()).join(" ")).toBe("8 4 7 3 6 2 5 1");
  await expect(page.getByText("numbered down each column · upside down")).toBeVisible();
});

for (const name of ["לוח ראשי", "اللوحة", "\u202EMain"]) {
  test(`the name ${encodeURI(name).slice(0, 13)} moves no slot or date`, async ({ page }) => {
    const home = await seedConflictHouse(await newDatabase(), name);
    const feederCircuitId = await home.circuit(await home.panel({ name: `${name} ` + name }), 13, {
      poles: 2,
      label: "מוסך",
    });
    const panelId = await home.panel({ name: "Shed", feederCircuitId });
    const house = home.house();
    await show(page, legendDocument, house, { panels: [house.panelById.get(panelId)] });

    const shown = name.replace("\u202E", "");
    for (const inOrder of [
      [shown, "Printed", "2027"],
      ["Fed by", shown, "13/15", "מוסך"],
    ]) {
      const edges = await leftEdges(page.locator(".line", { hasText: inOrder[2] }), inOrder);
      expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    }
  });
}
