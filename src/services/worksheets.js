import { planImport } from "../formats/worksheetPlan.js";
import { panelFields, readFields } from "../rules/records/fields.js";
import { houseIn } from "./guards.js";
import { nextSortIndex } from "./panels.js";
import { putProperty } from "./properties.js";
import { takeOverPlaces } from "./rooms.js";

/** Ids in rising order. Random ones scatter a large import over every page of each index. */
function idSeries(tx) {
  const prefix = tx.newId().slice(0, 12);
  let count = 0;
  return () => prefix + (count += 1).toString(36).padStart(4, "0");
}

async function addPlanned(tx, plan, propertyId, firstSortIndex) {
  const nextId = idSeries(tx);
  const newIds = new Map();
  const idOf = (row) => {
    if (!row.id && !newIds.has(row)) newIds.set(row, nextId());
    return row.id ?? newIds.get(row);
  };

  const panels = plan.panels.map((panel, index) => ({
    ...readFields(panelFields, panel),
    id: idOf(panel),
    propertyId,
    sortIndex: firstSortIndex + index,
  }));
  const circuits = plan.circuits.map(({ fields, panel }) => ({
    ...fields,
    id: idOf(fields),
    panelId: idOf(panel),
    revision: 0,
    updatedAt: tx.now,
  }));
  const rooms = plan.rooms.map((room) => ({ ...room, id: idOf(room), propertyId }));
  const fixtures = plan.fixtures.map(({ fields, circuit, room }) => ({
    ...fields,
    id: nextId(),
    propertyId,
    circuitId: idOf(circuit),
    roomId: room && idOf(room),
  }));

  const added = { panels, circuits, rooms, fixtures };
  for (const [table, rows] of Object.entries(added)) await tx.insert(table, rows);
  return added;
}

/**
 * Adds what is new in a worksheet of readWorksheet to the property `propertyId`, or without one to a
 * new property called `name`. Resolves to that property's id and the plan that was carried out.
 * `previewed` is `{ records, plan }` for the same choices, and is used if no record has changed since.
 */
export const importWorksheet = (db, worksheet, { propertyId, name, panelChoices, previewed }) =>
  db.write(async (tx) => {
    const house = propertyId ? houseIn(tx, propertyId) : null;
    const targetId = house?.id ?? (await putProperty(tx, { name }));
    const plan =
      previewed?.records === tx.records
        ? previewed.plan
        : planImport(worksheet, house, panelChoices);
    const { rooms } = await addPlanned(tx, plan, targetId, house ? nextSortIndex(house) : 0);
    if (house) await takeOverPlaces(tx, house, rooms);
    return { propertyId: targetId, plan };
  });
