import * as fc from "fast-check";

import { RESULTS } from "../../src/rules/evidence/observations.js";
import { hasRoomFor } from "../../src/rules/panel/slots.js";
import { LAYOUTS } from "./panelGeometry.js";
import { startProperty } from "./records.js";

const ROOMS = ["Kitchen", "Den", "Guest bathroom", "Wäscherei", "Attic", "Shed", null];
const AREAS = ["Porch", "Crawl space", "den"];

const index = fc.nat(99);
const some = (fields, maxLength) => fc.array(fc.record(fields), { maxLength, size: "max" });

/** Plans for a main panel and its sub-panel, with tandems, quads, areas and conflicts. */
export const housePlans = fc.record({
  layout: fc.constantFrom(...LAYOUTS),
  circuits: some(
    {
      onSubPanel: fc.nat(3).map((draw) => draw === 0),
      startSlot: fc.integer({ min: 2, max: 12 }),
      startHalf: fc.constantFrom(null, null, "A", "B"),
      poles: fc.constantFrom(1, 1, 1, 2, 3),
      amps: fc.constantFrom(20, 20, null),
      protection: fc.constantFrom(null, null, "gfci", "both"),
    },
    16,
  ),
  fixtures: some(
    { room: fc.constantFrom(...ROOMS), circuit: fc.option(index), important: fc.boolean() },
    14,
  ),
  observations: some({ circuit: index, subject: index, result: fc.constantFrom(...RESULTS) }, 40),
});

/** Enters a plan through the services, leaving out the circuits that do not fit. */
export async function enterPlan(db, plan, name) {
  const home = await startProperty(db, name);
  const mainId = await home.panel({ slotCount: 12, ...plan.layout });
  const feederCircuitId = await home.circuit(mainId, 1, { poles: 2, label: "Feeder" });
  const subId = await home.panel({ name: "Sub", slotCount: 12, feederCircuitId });
  const pick = (items, draw) => items[draw % items.length];

  const circuitIds = [feederCircuitId];
  for (const { onSubPanel, ...place } of plan.circuits) {
    const panel = home.house().panelById.get(onSubPanel ? subId : mainId);
    if (!hasRoomFor(panel, panel.circuits, place)) continue;
    const { poles, amps, protection } = place;
    const slot = `${place.startSlot}${place.startHalf ?? ""}`;
    circuitIds.push(await home.circuit(panel.id, slot, { poles, amps, protection }));
  }

  const subjects = AREAS.map((areaText) => ({ areaText }));
  for (const [number, { room, circuit, important }] of plan.fixtures.entries()) {
    const circuitId = circuit === null ? null : pick(circuitIds, circuit);
    subjects.push(await home.fixture(`Lamp ${number}`, room, { circuitId, important }));
  }
  for (const { circuit, subject, result } of plan.observations) {
    await home.observe(pick(circuitIds, circuit), pick(subjects, subject), result);
  }
  return home;
}
