import { groupBy } from "../collections.js";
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

/**
 * A property's rows linked to each other, and the one source of statuses, answers and
 * loads. Null when there is no such property. docs/architecture.md lists the fields.
 */
export function describeHouse(records, propertyId) {
  const property = records.properties.get(propertyId);
  if (!property) return null;
  const index = indexOf(records);
  if (!index.houses.has(propertyId)) index.houses.set(propertyId, linkRows(index, property));
  return index.houses.get(propertyId);
}
