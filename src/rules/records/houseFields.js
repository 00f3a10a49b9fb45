import { groupBy } from "../collections.js";
import { answerOf } from "../evidence/answers.js";
import { conflictOf } from "../evidence/conflicts.js";
import { findLooks } from "../evidence/needsALook.js";
import { statusReason, tallyOf } from "../evidence/progress.js";
import { circuitEvidence } from "../evidence/status.js";
import { circuitLoad, loadsByPanel } from "../load/load.js";
import { derivedFields } from "./derived.js";

// Every write makes a new house, and most screens read little of it, so nothing here is derived ahead.

/** `items` in a Map, each under every circuit that `circuitsOf(item)` gives. */
function byCircuit(house, items, circuitsOf) {
  const lists = new Map(house.circuits.map((circuit) => [circuit, []]));
  for (const item of items) for (const circuit of circuitsOf(item)) lists.get(circuit).push(item);
  return lists;
}

export const HOUSE = derivedFields({
  observationsByFixture: ({ circuits }) =>
    groupBy(
      circuits.flatMap(({ observations }) => observations),
      ({ fixtureId }) => fixtureId,
    ),
  looks: findLooks,
  looksByCircuit: (house) => byCircuit(house, house.looks, ({ circuits }) => circuits),
  cutByCircuit: (house) => byCircuit(house, house.fixtures, ({ answer }) => answer.cutBy),
  loadsByPanel,
  tally: ({ circuits }) => tallyOf(circuits),
});

export const PANEL = derivedFields({
  carried: (panel) => panel.house.loadsByPanel.get(panel).carried,
  totals: (panel) => panel.house.loadsByPanel.get(panel).totals,
  tally: ({ circuits }) => tallyOf(circuits),
});

export const CIRCUIT = derivedFields({
  evidence: (circuit) => circuitEvidence(circuit.house, circuit, circuit.observations),
  paths: ({ evidence }) => evidence.paths,
  status: ({ evidence }) => evidence.status,
  conflicts: ({ evidence }) => evidence.conflicts,
  reason: statusReason,
  looks: (circuit) => circuit.house.looksByCircuit.get(circuit),
  alsoCuts: (circuit) =>
    circuit.house.cutByCircuit.get(circuit).filter((fixture) => fixture.circuit !== circuit),
  load: circuitLoad,
});

export const FIXTURE = derivedFields({
  observations: ({ house, id }) => house.observationsByFixture.get(id) ?? [],
  answer: (fixture) => answerOf(fixture, fixture.house.circuitById),
  conflict: (fixture) => conflictOf(fixture, fixture.house.circuitById),
});
