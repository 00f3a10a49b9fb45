import { readFileSync } from "node:fs";

import { deviceDefaults } from "../../src/rules/rooms/suggestions.js";
import { startProperty } from "./records.js";

const [header, ...lines] = readFileSync("tests/fixtures/sample-house.csv", "utf8")
  .trim()
  .split(/\r?\n/)
  .map((line) =>
    line.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/).map((cell) => cell.replaceAll('"', "")),
  );

/** The sample worksheet's rows, by column name. */
export const SAMPLE_ROWS = lines.map((cells) =>
  Object.fromEntries(header.map((name, index) => [name, cells[index]])),
);

/**
 * Enters the invented house of 2 panels, 30 circuits and 100 fixtures through the services.
 * `circuitIds` is keyed like "Main 23A".
 */
export async function seedSampleHouse(db, { withFixtures = true, withLabels = true } = {}) {
  const home = await startProperty(db);
  const circuitIds = {};
  const panels = {
    Main: () => home.panel({ name: "Main", location: "Basement", slotCount: 30, mainAmps: 200 }),
    Garage: () =>
      home.panel({ name: "Garage", slotCount: 8, feederCircuitId: circuitIds["Main 10"] }),
  };
  const panelIds = {};

  for (const { panel, slot, poles, amps, label, room, fixture, watts, important } of SAMPLE_ROWS) {
    panelIds[panel] ??= await panels[panel]();
    const key = `${panel} ${slot}`;
    circuitIds[key] ??= await home.circuit(panelIds[panel], slot, {
      poles: Number(poles),
      amps,
      label: withLabels ? label : "",
    });
    if (!withFixtures || !fixture) continue;
    await home.fixture(fixture, room, {
      kind: deviceDefaults(fixture).kind,
      watts,
      important: important === "yes",
      circuitId: circuitIds[key],
    });
  }
  return { ...home, panelIds, circuitIds };
}
