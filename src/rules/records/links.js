import { indexById, sortBy } from "../collections.js";
import { newestFirst } from "../evidence/observations.js";
import { orderByFeed } from "../panel/feeders.js";
import { inSlotOrder, slotName } from "../panel/slots.js";
import { nameKey } from "../text/text.js";
import { CIRCUIT, FIXTURE, HOUSE, PANEL } from "./houseFields.js";

/** Format 1 let two rooms differ by their quotes alone. They are one room: the first, by either id. */
function namesakesAsOne(rows, taken = new Map()) {
  const byName = new Map();
  const byId = new Map();
  for (const row of rows) {
    const key = nameKey(row.name);
    if (taken.has(key)) continue;
    if (!byName.has(key)) byName.set(key, { ...row, fixtures: [] });
    byId.set(row.id, byName.get(key));
  }
  return { byName, byId };
}

function linkRooms(index, propertyId) {
  const deletedRooms = index.deletedRoomsOf(propertyId);
  const live = namesakesAsOne(index.roomsOf(propertyId));
  const deleted = namesakesAsOne(deletedRooms, live.byName);
  const deletedNames = new Map(deletedRooms.map(({ id, name }) => [id, name]));

  function refiled(observation) {
    const { roomId, areaText } = observation;
    if (roomId && live.byId.get(roomId)?.id === roomId) return observation;
    const name = roomId ? (live.byId.get(roomId)?.name ?? deletedNames.get(roomId)) : areaText;
    const room = name && (live.byName.get(nameKey(name)) ?? deleted.byName.get(nameKey(name)));
    return room && room.id !== roomId ? { ...observation, roomId: room.id } : observation;
  }
  const rooms = sortBy([...live.byName.values()], ({ name }) => nameKey(name));
  return { rooms, roomById: live.byId, deletedRooms, deletedRoomById: deleted.byId, refiled };
}

/** A property's rows, copied and joined to each other. `index` gives each table's rows by parent. */
export function linkRows(index, property) {
  const { refiled, ...places } = linkRooms(index, property.id);
  const house = Object.create(HOUSE);
  const described = (kind, row, links) => Object.assign(Object.create(kind), row, links);

  const panels = sortBy(index.panelsOf(property.id), (row) => row.sortIndex).map((row) => {
    const panel = described(PANEL, row, { house });
    panel.circuits = inSlotOrder(index.circuitsOf(row.id)).map((circuit) =>
      described(CIRCUIT, circuit, {
        house,
        panel,
        slotName: slotName(panel, circuit),
        observations: newestFirst(index.observationsOf(circuit.id).map(refiled)),
        emptyTests: newestFirst(index.emptyTestsOf(circuit.id)),
        fixtures: [],
        feeds: [],
      }),
    );
    return panel;
  });
  const circuits = panels.flatMap((panel) => panel.circuits);
  const circuitById = indexById(circuits);
  for (const panel of panels) {
    panel.feeder = circuitById.get(panel.feederCircuitId) ?? null;
    panel.feeder?.feeds.push(panel);
  }

  orderByFeed(panels);

  const fixtures = index.fixturesOf(property.id).map((row) => {
    const room = places.roomById.get(row.roomId) ?? null;
    const circuit = circuitById.get(row.circuitId) ?? null;
    const fixture = described(FIXTURE, row, { house, roomId: room?.id ?? null, room, circuit });
    room?.fixtures.push(fixture);
    circuit?.fixtures.push(fixture);
    return fixture;
  });

  return Object.assign(house, {
    ...property,
    panels,
    circuits,
    ...places,
    fixtures,
    important: fixtures.filter(({ important }) => important),
    panelById: indexById(panels),
    circuitById,
    fixtureById: indexById(fixtures),
  });
}
