import * as fc from "fast-check";

import { enterPlan, housePlans } from "../support/housePlans.js";
import { startProperty } from "../support/records.js";
import { seedSampleHouse } from "../support/sampleHouse.js";
import { drawnPaths, writtenPaths } from "./support/drawnMap.js";
import { expect, test } from "./support/test.js";

async function openMap(app) {
  await app.openPanel();
  await app.tap(/^Map/);
  await app.part("map-whole").waitFor();
}

const label = (app, text) => app.part("map-whole").getByText(text, { exact: true }).first();

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const mapWidth = async (app) => Math.round((await app.part("map-whole").boundingBox()).width);

test("the Text view lists the statuses drawn on the canvas", async ({ app }) => {
  await app.launchWith(async (db) => {
    const home = await startProperty(db);
    const panelId = await home.panel();
    const add = async (slot, name, room, results) => {
      const circuitId = await home.circuit(panelId, slot, { label: name });
      const fixtureId = await home.fixture("Outlet", room, { circuitId });
      for (const result of results) await home.observe(circuitId, fixtureId, result);
    };
    await add(1, "Counters", "Kitchen", ["lost_power"]);
    await add(2, "Desk", "Office", []);
    await add(3, "Sideboard", "Dining", ["lost_power", "still_on"]);
  });
  await openMap(app);
  expect(await drawnPaths(app)).toEqual([
    "1 → Kitchen: observed",
    "2 → Office: unverified",
    "3 → Dining: conflict",
  ]);
  await app.tap("Text view");
  await expect(app.button(/^Slot/)).toHaveText([
    "Slot 1, Counters, 20 A → Kitchen: observed",
    "Slot 2, Desk, 20 A → Office: unverified",
    "Slot 3, Sideboard, 20 A → Dining: conflict",
  ]);
  await app.tap(/^Slot 3/);
  await expect(app.named("heading", "Sideboard")).toBeVisible();
});

test("the drawn line styles and the text agree on random houses", async ({ app }) => {
  const plans = fc.sample(housePlans, { seed: 6, numRuns: 8 });
  const sizes = await app.launchWith(async (db) => {
    const counts = [];
    for (const [number, plan] of plans.entries()) {
      const home = await enterPlan(db, plan, `House ${number}`);
      counts.push(home.house().panels[0].circuits.length);
    }
    return counts;
  });
  await app.page.setViewportSize({ width: 390, height: 2000 });

  const seen = new Set();
  for (const [number, size] of sizes.entries()) {
    await app.openProperty(`House ${number}`);
    await app.tap(/^Main/);
    await app.tap(/^Map/);
    const drawn = await drawnPaths(app);
    await app.tap("Text view");
    await expect(app.button(/^Slot/)).toHaveCount(size);
    expect(drawn).toEqual(writtenPaths(await app.button(/^Slot/).allTextContents()));
    for (const path of drawn) seen.add(path.split(": ").at(-1));
    for (let depth = 0; depth < 3; depth += 1) await app.tap("Back");
  }
  expect([...seen].sort()).toEqual(["conflict", "observed", "unverified"]);
});

test("the map and Files open once the server has stopped", async ({ app, page }) => {
  await app.launchWith(seedSampleHouse);
  await page.waitForResponse(/SettingsScreen/);
  await page.waitForLoadState("networkidle");
  await page.route("**/*.js", (route) => route.abort());
  await openMap(app);
  await expect(app.part("map-key")).toHaveText(/Observed.*Unverified.*Conflict/);
  for (let depth = 0; depth < 2; depth += 1) await app.tap("Back");
  await app.menu("Files");
  await expect(app.button("Save encrypted backup")).toBeVisible();
});

test("a drag shifts the drawn picture, and redraws it only now and then", async ({ app, page }) => {
  await app.launchWith(seedSampleHouse);
  await openMap(app);
  await app.tap("Zoom in");
  await app.tap("Zoom in");
  await app.settle();
  await app.part("map-camera").evaluate((group) => {
    window.redraws = new Set();
    new MutationObserver(() => window.redraws.add(group.getAttribute("transform"))).observe(group, {
      attributes: true,
    });
  });
  const before = await middleOf(label(app, "13"));
  await page.mouse.move(200, 500);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 40 });
  await expect
    .poll(async () => before.y - (await middleOf(label(app, "13"))).y)
    .toBeGreaterThan(180);
  await page.mouse.up();
  await expect(app.part("map-picture")).toHaveCSS("transform", "matrix(1, 0, 0, 1, 0, 0)");
  expect(await page.evaluate(() => window.redraws.size)).toBeLessThanOrEqual(2);
});

for (const size of [
  { width: 667, height: 375 },
  { width: 844, height: 390 },
])
  test(`at ${size.width}×${size.height} the map has most of the width, and its caption is on screen`, async ({
    app,
    page,
  }) => {
    await app.launchWith(seedSampleHouse);
    await openMap(app);
    await page.setViewportSize(size);
    await app.settle();
    expect(await mapWidth(app)).toBeGreaterThan(size.width / 2);
    const { x, y } = await middleOf(label(app, "5/7"));
    await page.mouse.click(x, y);
    await expect(app.part("map-caption")).toHaveText(/^Slot 5\/7/);
    await expect(app.part("map-caption")).toBeInViewport({ ratio: 1 });
    await expect(app.button("Text view")).toBeInViewport({ ratio: 1 });
  });

test("a shared room’s mark is in the key, and a tap on it names its breaker", async ({
  app,
  page,
}) => {
  await app.launchWith(async (db) => {
    const home = await startProperty(db);
    const circuitId = await home.circuit(await home.panel(), 2, { label: "Island" });
    await home.observe(circuitId, await home.fixture("Outlet", "Kitchen"), "lost_power");
    await home.observe(circuitId, await home.fixture("Light", "Kitchen"), "still_on");
  });
  await openMap(app);
  await expect(app.part("map-key")).toHaveText(/Conflict.*Shared room$/);
  await app.settle();
  const { x, y } = await middleOf(label(app, "!"));
  await page.mouse.click(x, y);
  await expect(app.part("map-caption")).toHaveText(/^Slot 2, Island.*shared room/);
});

test("the zoom and fit buttons scale the map, and a visit to a circuit keeps the zoom", async ({
  app,
  page,
}) => {
  await app.launchWith(seedSampleHouse);
  await openMap(app);
  const whole = await mapWidth(app);
  await app.tap("Zoom in");
  await app.tap("Zoom in");
  await app.tap("Zoom out");
  await expect.poll(async () => (await mapWidth(app)) / whole).toBeCloseTo(1.5, 1);

  const { x, y } = await middleOf(label(app, "17"));
  await page.mouse.click(x, y);
  await app.tap("Open circuit");
  await expect(app.named("heading", "Microwave")).toBeVisible();
  await app.tap("Back");
  await expect.poll(async () => (await mapWidth(app)) / whole).toBeCloseTo(1.5, 1);
  await app.tap("Fit to screen");
  await expect.poll(() => mapWidth(app)).toBe(whole);
});

test.describe("by touch", () => {
  test.use({ hasTouch: true });

  /** Moves real touch points from where `fingersAt(0)` puts them to `fingersAt(1)`. */
  async function slide(page, fingersAt) {
    const chromium = await page.context().newCDPSession(page);
    const send = (type, touchPoints) =>
      chromium.send("Input.dispatchTouchEvent", { type, touchPoints });
    await send("touchStart", fingersAt(0));
    for (let step = 1; step <= 20; step += 1) await send("touchMove", fingersAt(step / 20));
    await send("touchEnd", []);
  }

  async function touch(app, text) {
    const { x, y } = await middleOf(label(app, text));
    await app.page.touchscreen.tap(x, y);
  }

  test("a tap singles out the paths of a breaker or a room", async ({ app }) => {
    await app.launchWith(seedSampleHouse);
    await openMap(app);
    await touch(app, "11");
    await expect(app.part("map-caption")).toHaveText(/^Slot 11, Kitchen island and dining, 20 A/);
    expect(await drawnPaths(app, "map-singled-out")).toEqual([
      "11 → Dining room: unverified",
      "11 → Kitchen: unverified",
    ]);

    await touch(app, "Laundry");
    await expect(app.part("map-caption")).toHaveText("Laundry ← unverified: slots 2/4, 14 and 19");
    expect(await drawnPaths(app, "map-singled-out")).toHaveLength(3);

    await touch(app, "30");
    await expect(app.part("map-singled-out")).toHaveCount(0);
  });

  test("a pinch zooms around the fingers, and a drag pans", async ({ app, page }) => {
    await app.launchWith(seedSampleHouse);
    await openMap(app);
    const whole = await mapWidth(app);
    const { x, y } = await middleOf(label(app, "13"));
    const drift = async () => {
      const now = await middleOf(label(app, "13"));
      return { x: now.x - x, y: now.y - y };
    };

    await slide(page, (part) =>
      [-1, 1].map((side, id) => ({ id, x, y: y + side * (50 + 110 * part) })),
    );
    await expect.poll(() => mapWidth(app)).toBeGreaterThan(whole * 2);
    const pinched = await drift();
    expect(Math.hypot(pinched.x, pinched.y)).toBeLessThan(20);

    await slide(page, (part) => [{ x: x + 100 * part, y: y - 150 * part }]);
    await expect.poll(async () => (await drift()).y - pinched.y).toBeLessThan(-120);
    expect((await drift()).x - pinched.x).toBeGreaterThan(80);
    await expect(app.part("map-singled-out")).toHaveCount(0);
    expect(await page.evaluate(() => window.visualViewport.scale)).toBe(1);

    await touch(app, "13");
    await expect(app.part("map-caption")).toHaveText(/^Slot 13, Refrigerator/);
  });
});
