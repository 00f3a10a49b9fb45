import * as fc from "fast-check";

import { choiceAt, layOutMap } from "../../src/rules/map/layout.js";
import { textWidth, wrapText } from "../../src/rules/map/lettering.js";
import { circuitPathsText, placePathsText } from "../../src/rules/map/paths.js";
import { enterPlan, housePlans } from "../support/housePlans.js";
import { openTestDatabase, openTestHome } from "../support/records.js";

const PHONE = { width: 390, height: 600 };

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test("on any house and screen, boxes stay apart and in the map, and a tap finds each", () =>
  fc.assert(
    fc.asyncProperty(housePlans, fc.integer({ min: 320, max: 1200 }), async (plan, width) => {
      const home = await enterPlan((await openTestDatabase()).db, plan);
      for (const panel of home.house().panels) {
        const layout = layOutMap(panel, { ...PHONE, width });
        const boxes = [...layout.breakers, ...layout.places];
        for (const box of boxes) {
          const { x, y, height, circuitId, placeKey, face } = box;
          expect(boxes.filter((other) => overlap(box, other))).toEqual([box]);
          expect(
            Math.min(x, y, layout.width - x - box.width, layout.height - y - height),
          ).toBeGreaterThan(0);
          expect((face.heavy.length + face.quiet.length) * 14).toBeLessThanOrEqual(height);
          expect(choiceAt(layout, { x: x + box.width / 2, y: y + height / 2 })).toEqual(
            circuitId || placeKey ? { circuitId, placeKey } : null,
          );
        }
      }
    }),
    { seed: 6, numRuns: 30 },
  ));

test.each([
  ["split_120_240", ["L1", "L2", "L2", "L1"]],
  ["single_120", ["L1", "L1", "L1", "L1"]],
])("on %s service, each stub joins the bar of its slot's leg", async (serviceType, legs) => {
  const home = await openTestHome({ serviceType });
  for (const slot of [1, "3A", "3B", 6]) await home.circuit(home.panelId, slot);
  const { stubs, busbars } = layOutMap(home.house().panels[0], PHONE);
  expect(busbars).toHaveLength(2);
  expect(stubs.map(({ busX }) => busbars.find(({ x }) => x === busX).leg)).toEqual(legs);
});

test("paths are worded from the circuit's end and from the room's", async () => {
  const home = await openTestHome();
  const counters = await home.circuit(home.panelId, 7, { label: "Kitchen counters" });
  const lights = await home.circuit(home.panelId, 9, { label: "Lights" });
  await home.circuit(home.panelId, 11, { label: "Spare" });
  const lamp = await home.fixture("Lamp", "Dining");
  await home.observe(counters, await home.fixture("Toaster", "Kitchen"), "lost_power");
  await home.observe(counters, lamp, "lost_power");
  await home.observe(lights, lamp, "lost_power");
  await home.observe(lights, lamp, "still_on");

  const [panel] = home.house().panels;
  expect(panel.circuits.map(circuitPathsText)).toEqual([
    "Slot 7, Kitchen counters, 20 A → Dining: observed; Kitchen: observed",
    "Slot 9, Lights, 20 A → Dining: conflict",
    "Slot 11, Spare, 20 A → no room recorded: unverified",
  ]);
  expect(placePathsText(panel, await home.room("Dining"))).toBe(
    "Dining ← conflict: slot 9; observed: slot 7",
  );
});

test("a wrapped name keeps every character and fits its box", () =>
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."Wia é厨💡"), size: "medium" }), (name) => {
      const lines = wrapText(name.trim(), 12, 72);
      expect(lines.join("").replaceAll(" ", "")).toBe(name.replaceAll(" ", ""));
      expect(lines.filter((line) => textWidth(line, 12) > 72)).toEqual([]);
    }),
    { seed: 6 },
  ));
