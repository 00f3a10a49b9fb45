import * as fc from "fast-check";

import { hasRoomFor } from "../../src/rules/panel/slots.js";
import { columnsOf, LAYOUTS, sidesOf } from "../support/panelGeometry.js";
import { startProperty } from "../support/records.js";
import { seedSampleHouse } from "../support/sampleHouse.js";
import { expect, test } from "./support/test.js";

const SLOT_COUNT = 12;
const LABELS = ["", "Den", "Kitchen counters, the dining room and the lights on the deck"];

const breakers = fc.array(
  fc.record({
    startSlot: fc.integer({ min: 1, max: SLOT_COUNT }),
    startHalf: fc.constantFrom(null, null, null, "A", "B"),
    poles: fc.constantFrom(1, 1, 2, 2, 3),
    label: fc.constantFrom(...LABELS),
    amps: fc.constantFrom(null, 20),
    protection: fc.constantFrom(null, null, "both"),
  }),
  { minLength: 6, maxLength: 14 },
);

/** Two 2-pole breakers that share only their middle row, and a single below the first. */
function staggered(layout) {
  const [first, second] = columnsOf({ ...layout, slotCount: SLOT_COUNT });
  return [
    { startSlot: first[0], poles: 2 },
    { startSlot: second[1], poles: 2 },
    { startSlot: first[2], poles: 1 },
  ];
}

async function enterPanels(db, layout, plans) {
  const home = await startProperty(db);
  for (const [index, plan] of plans.entries()) {
    const panelId = await home.panel({ name: `Panel ${index}`, slotCount: SLOT_COUNT, ...layout });
    for (const { startSlot, startHalf, ...fields } of plan) {
      const panel = home.house().panelById.get(panelId);
      if (hasRoomFor(panel, panel.circuits, { startSlot, startHalf, ...fields })) {
        await home.circuit(panelId, `${startSlot}${startHalf ?? ""}`, fields);
      }
    }
  }
  return home.house().panels;
}

const boxesOf = (locator) =>
  locator.evaluateAll((elements) =>
    elements.map((element) => ({
      ...element.getBoundingClientRect().toJSON(),
      name: element.ariaLabel ?? element.textContent,
    })),
  );

/** The half slots that a tile stands for, by its spoken name. */
function halvesOf(name) {
  const [, second, slots] = /^(Second pole of )?(?:breaker|slot) ([^,]+)/i.exec(name);
  const seats = slots.split("/");
  const isOuterPair = seats.length === 2 && seats[0].endsWith("A");
  return (isOuterPair ? [seats[second ? 1 : 0]] : seats).flatMap((seat) =>
    /[AB]$/.test(seat) ? seat : [`${seat}A`, `${seat}B`],
  );
}

async function expectDrawnTrue(app, panel) {
  const legs = await boxesOf(app.part("leg-mark"));
  const tiles = await boxesOf(app.button(/^(Breaker|Slot|Second pole of breaker) \d/));
  const fromSlot1 = columnsOf(panel)[0].map((_, row) => (row % 2 === 0 ? "L1" : "L2"));
  expect(legs.map(({ name }) => name)).toEqual(panel.upsideDown ? fromSlot1.reverse() : fromSlot1);
  expect(Math.min(...[...legs, ...tiles].map(({ height }) => height))).toBeGreaterThanOrEqual(48);

  for (const [side, halves] of Object.entries(sidesOf(panel))) {
    const own = tiles.filter(({ x }) => (x < legs[0].x ? "left" : "right") === side);
    const tracksOf = ({ name }) =>
      halvesOf(name)
        .map((half) => halves.indexOf(half))
        .sort((a, b) => a - b);
    expect(own.flatMap(tracksOf)).toEqual(halves.map((_, track) => track));

    own.forEach((tile, index) => {
      const [first, last] = [tracksOf(tile)[0], tracksOf(tile).at(-1)];
      const [topLeg, bottomLeg] = [first, last].map((track) => legs[Math.floor(track / 2)]);
      expect(tile.top, tile.name).toBeGreaterThan(own[index - 1]?.bottom ?? 0);
      if (first % 2 === 0) expect(tile.top, tile.name).toBeCloseTo(topLeg.top, 0);
      else expect(tile.top > topLeg.top && tile.top < topLeg.bottom, tile.name).toBe(true);
      if (last % 2 === 1) expect(tile.bottom, tile.name).toBeCloseTo(bottomLeg.bottom, 0);
      else
        expect(tile.bottom > bottomLeg.top && tile.bottom < bottomLeg.bottom, tile.name).toBe(true);
    });
  }

  const heights = (pattern) =>
    tiles.filter(({ name }) => pattern.test(name)).map(({ height }) => height);
  expect(Math.min(...heights(/^Breaker \d+\//))).toBeGreaterThan(
    Math.max(...heights(/^Breaker \d+[AB]?,/)),
  );
}

for (const [seed, layout] of LAYOUTS.entries()) {
  test(`each tile spans its own rows and legs: ${JSON.stringify(layout)}`, async ({
    app,
    page,
  }) => {
    // Tall enough for the list to draw every row.
    await page.setViewportSize({ width: 390, height: 2600 });
    const plans = [staggered(layout), ...fc.sample(breakers, { seed: seed + 1, numRuns: 6 })];
    const panels = await app.launchWith((db) => enterPanels(db, layout, plans));
    await app.openProperty();
    for (const panel of panels) {
      await app.tap(new RegExp(`^${panel.name}`));
      await app.part("panel-load").waitFor();
      await expect(() => expectDrawnTrue(app, panel)).toPass({ timeout: 5000 });
      await app.tap("Back");
    }
  });
}

test("a tile names its rooms and what is important, and the map leads to a sub-panel", async ({
  app,
}) => {
  await app.launchWith(seedSampleHouse);
  await app.openPanel();
  await expect(await app.scrollTo(app.breaker("13"))).toContainText(/Kitchen.*Important/);
  await expect(app.breaker("11")).not.toContainText("Important");
  await app.tap(/^Map /);
  const subPanel = app.part("map-whole").getByText(/^(Garage )?panel$/);
  const { x, y, width, height } = await subPanel.boundingBox();
  await app.page.mouse.click(x + width / 2, y + height / 2);
  await expect(app.part("map-caption")).toHaveText("Garage panel ← unverified: slot 10/12");
  await app.tap("Open the map of Garage");
  await expect(app.named("img", /^Map of Garage/)).toBeVisible();
});
