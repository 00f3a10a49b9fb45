import { covers, isFeeder } from "../../src/rules/panel/feeders.js";
import { recordObservations } from "../../src/services/observations.js";
import { startProperty } from "./records.js";
import { seedSampleHouse } from "./sampleHouse.js";

/** The sample house after each breaker was off, and each room where something went dark was checked. */
export async function seedWalkedHouse(db, options) {
  const home = await seedSampleHouse(db, options);
  const { circuits, rooms } = home.house();
  const found = new Set();
  for (const off of circuits.filter((circuit) => !isFeeder(circuit))) {
    const isDark = ({ circuit }) => covers(off, circuit);
    const checked = rooms
      .filter(({ fixtures }) => fixtures.some(isDark))
      .flatMap(({ fixtures }) => fixtures.filter((fixture) => !found.has(fixture)));
    const subjects = checked.map((fixture) => ({
      fixtureId: fixture.id,
      result: isDark(fixture) ? "lost_power" : "still_on",
    }));
    if (subjects.length > 0) await recordObservations(db, { circuitId: off.id, subjects });
    for (const fixture of checked.filter(isDark)) found.add(fixture);
  }
  return home;
}

const LONGEST = [
  "Kitchen counters by the window, pantry, dining room and hall",
  "W".repeat(60),
  "UPSTAIRS BEDROOM OUTLETS + WORKSHOP DEHUMIDIFIER & SUMP PUMP",
];
const ORDINARY = ["Kitchen counters", "Hall lights", "Workshop"];

/** Fills a panel with tandems and one quad. Each feeds three fixtures, in every state of evidence. */
async function fillWithTandems(home, panelId, slotCount, { names, amps }) {
  let count = 0;
  for (let slot = 1; slot <= slotCount; slot += 1) {
    const isQuad = slotCount >= 12 && [10, 12].includes(slot);
    if (isQuad && slot === 12) continue;
    for (const half of "AB") {
      count += 1;
      const name = (offset) => names[(count + offset) % names.length];
      const circuitId = await home.circuit(panelId, slot + half, {
        label: name(0),
        amps: count % 11 === 0 ? null : amps,
        protection: count % 2 === 0 ? "both" : null,
        poles: isQuad ? 2 : 1,
      });
      const fixture = (offset, fields) =>
        home.fixture(name(offset), name(offset + 1), { circuitId, ...fields });
      const first = await fixture(0, { important: count % 20 === 0, watts: 600 });
      const second = await fixture(0);
      await fixture(1);
      if (count % 4 > 0) await home.observe(circuitId, first, "lost_power");
      if (count % 4 > 1) await home.observe(circuitId, count % 4 > 2 ? first : second, "still_on");
    }
  }
}

export async function seedTandemHouse(db, slotCount = 84) {
  const home = await startProperty(db);
  const panelId = await home.panel({ slotCount, location: "Basement" });
  await fillWithTandems(home, panelId, slotCount, { names: ORDINARY, amps: 15 });
  return home;
}

/** A full sub-panel of each of `sizes`, with every name as long and as wide as the app allows. */
export async function seedLongestHouse(db, sizes) {
  const home = await startProperty(db, "W".repeat(80));
  const location = "W".repeat(120);
  const main = await home.panel({ name: LONGEST[1], slotCount: 2 * sizes.length + 2, location });
  const feederCircuitId = await home.circuit(main, 1, { poles: 2, label: LONGEST[1] });
  for (const name of LONGEST) await home.fixture(name, null, { important: true });
  for (const slotCount of sizes) {
    const name = `${slotCount}`.padEnd(60, "W");
    const panelId = await home.panel({ name, slotCount, location, feederCircuitId });
    await fillWithTandems(home, panelId, slotCount, { names: LONGEST, amps: 2000 });
  }
  return home;
}
