import { groupBy, indexById, sortBy } from "../collections.js";
import { findLooks } from "../evidence/needsALook.js";
import { circuitEvidence, isTested, newestFirst } from "../evidence/status.js";
import { circuitLoad, panelTotals } from "../load/load.js";
import { inSlotOrder, slotName } from "../panel/slots.js";
import { nameKey } from "../text/text.js";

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
      houses: new Map(),
    });
  }
  return derivedFrom.get(records);
}

function linkRows(index, property) {
  const panels = sortBy(index.panelsOf(property.id), (row) => row.sortIndex).map((row) => {
    const panel = { ...row };
    panel.circuits = inSlotOrder(index.circuitsOf(row.id)).map((circuit) => ({
      ...circuit,
      panel,
      slotName: slotName(circuit),
      observations: newestFirst(index.observationsOf(circuit.id)),
      fixtures: [],
      feeds: [],
      looks: [],
    }));
    return panel;
  });
  const circuits = panels.flatMap((panel) => panel.circuits);
  const circuitById = indexById(circuits);
  for (const panel of panels) {
    panel.feeder = circuitById.get(panel.feederCircuitId) ?? null;
    panel.feeder?.feeds.push(panel);
  }

  const rooms = sortBy(index.roomsOf(property.id), (row) => nameKey(row.name)).map((row) => ({
    ...row,
    fixtures: [],
  }));
  const roomById = indexById(rooms);
  const fixtures = index.fixturesOf(property.id).map((row) => {
    const room = roomById.get(row.roomId) ?? null;
    const circuit = circuitById.get(row.circuitId) ?? null;
    const fixture = { ...row, room, circuit, observations: [] };
    room?.fixtures.push(fixture);
    circuit?.fixtures.push(fixture);
    return fixture;
  });

  const deletedRooms = index.deletedRoomsOf(property.id);
  return {
    ...property,
    panels,
    circuits,
    rooms,
    deletedRooms,
    fixtures,
    important: fixtures.filter(({ important }) => important),
    panelById: indexById(panels),
    circuitById,
    roomById,
    deletedRoomById: indexById(deletedRooms),
    fixtureById: indexById(fixtures),
  };
}

export const placeNameIn = (house, key) =>
  (house.roomById.get(key) ?? house.deletedRoomById.get(key) ?? house.fixtureById.get(key))?.name;

/** A circuit's evidence as it would read with these observations. */
export const evidenceWith = (house, circuit, observations) =>
  circuitEvidence(observations, circuit.fixtures, (key) => placeNameIn(house, key));

const tallyOf = (circuits) => ({
  circuits: circuits.length,
  tested: circuits.filter(isTested).length,
  conflicts: circuits.filter(({ status }) => status === "conflict").length,
  observations: circuits.reduce((sum, { observations }) => sum + observations.length, 0),
});

function addEvidence(house) {
  for (const circuit of house.circuits) {
    Object.assign(circuit, evidenceWith(house, circuit, circuit.observations));
  }
  const byFixture = groupBy(
    house.circuits.flatMap(({ observations }) => observations),
    ({ fixtureId }) => fixtureId,
  );
  for (const fixture of house.fixtures) fixture.observations = byFixture.get(fixture.id) ?? [];

  house.looks = findLooks(house, byFixture);
  for (const look of house.looks) for (const circuit of look.circuits) circuit.looks.push(look);

  house.tally = tallyOf(house.circuits);
  for (const panel of house.panels) panel.tally = tallyOf(panel.circuits);
}

function addLoads(house) {
  for (const circuit of house.circuits) circuit.load = circuitLoad(circuit, circuit.fixtures);
  const topDown = house.panels.filter(({ feeder }) => !feeder);
  for (let index = 0; index < topDown.length; index += 1) {
    topDown.push(...topDown[index].circuits.flatMap(({ feeds }) => feeds));
  }
  for (const panel of topDown.reverse()) panel.totals = panelTotals(panel);
}

/**
 * A property's rows linked to each other, with every derived value: the one source of statuses
 * and loads. Null when there is no such property. docs/architecture.md lists the fields.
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
