import { groupBy } from "../collections.js";
import { answerOf } from "../evidence/answers.js";
import { findLooks } from "../evidence/needsALook.js";
import { statusReason, tallyOf } from "../evidence/progress.js";
import { circuitEvidence } from "../evidence/status.js";
import { circuitLoad, panelLoads } from "../load/load.js";
import { linkRows } from "./links.js";

// `records` holds one Map of rows by id per table. It is replaced on each commit and never
// changed, so whatever is derived from it can be kept for as long as it lives.
const derivedFrom = new WeakMap();

function indexOf(records) {
  if (!derivedFrom.has(records)) {
    const children = (table, parent) => {
      const groups = groupBy(records[table].values(), (row) => row[parent]);
      return (id) => groups.get(id) ?? [];
    };
    derivedFrom.set(records, {
      panelsOf: children("panels", "propertyId"),
      circuitsOf: children("circuits", "panelId"),
      roomsOf: children("rooms", "propertyId"),
      deletedRoomsOf: children("deletedRooms", "propertyId"),
      fixturesOf: children("fixtures", "propertyId"),
      observationsOf: children("observations", "circuitId"),
      emptyTestsOf: children("emptyTests", "circuitId"),
      houses: new Map(),
    });
  }
  return derivedFrom.get(records);
}

function addAnswers(house, observationsByFixture) {
  for (const fixture of house.fixtures) {
    fixture.observations = observationsByFixture.get(fixture.id) ?? [];
    fixture.answer = answerOf(fixture, house.circuitById);
    for (const circuit of fixture.answer.cutBy) {
      if (circuit !== fixture.circuit) circuit.alsoCuts.push(fixture);
    }
  }
}

function markFixturesInConflict(house, { reason, observations }) {
  for (const { fixtureId } of observations) {
    const fixture = house.fixtureById.get(fixtureId);
    if (fixture && fixture.conflict !== "disagree") fixture.conflict = reason;
  }
}

function addEvidence(house) {
  const byFixture = groupBy(
    house.circuits.flatMap(({ observations }) => observations),
    ({ fixtureId }) => fixtureId,
  );
  addAnswers(house, byFixture);

  house.looks = findLooks(house, byFixture);
  for (const look of house.looks) for (const circuit of look.circuits) circuit.looks.push(look);

  for (const circuit of house.circuits) {
    Object.assign(circuit, circuitEvidence(house, circuit, circuit.observations));
    circuit.reason = statusReason(circuit);
    for (const conflict of circuit.conflicts) markFixturesInConflict(house, conflict);
  }
  house.tally = tallyOf(house.circuits);
  for (const panel of house.panels) panel.tally = tallyOf(panel.circuits);
}

function addLoads(house) {
  const topDown = house.panels.filter(({ feeder }) => !feeder);
  for (let index = 0; index < topDown.length; index += 1) {
    topDown.push(...topDown[index].circuits.flatMap(({ feeds }) => feeds));
  }
  for (const panel of topDown.reverse()) Object.assign(panel, panelLoads(panel));
  for (const circuit of house.circuits) circuit.load = circuitLoad(circuit);
}

/**
 * A property's rows linked to each other, with every derived value: the one source of statuses,
 * answers and loads. Null when there is no such property. docs/architecture.md lists the fields.
 */
export function describeHouse(records, propertyId) {
  const property = records.properties.get(propertyId);
  if (!property) return null;
  const index = indexOf(records);
  if (!index.houses.has(propertyId)) {
    const house = linkRows(index, property);
    addEvidence(house);
    addLoads(house);
    index.houses.set(propertyId, house);
  }
  return index.houses.get(propertyId);
}
