import * as v from "valibot";

import { acceptedIn } from "../formats/worksheet/planText.js";
import { planImport } from "../formats/worksheetPlan.js";
import { groupBy } from "../rules/collections.js";
import { panelFields, readFields } from "../rules/records/fields.js";
import { describeHouse } from "../rules/records/house.js";
import { readStoredJson } from "../rules/records/storedJson.js";
import { houseIn } from "./guards.js";
import { nextSortIndex } from "./panels.js";
import { putProperty } from "./properties.js";
import { putSetting, readSetting } from "./settings.js";

// The latest imports, newest first, each as a property's id and a file's digest.
const IMPORTS_SETTING = "importedWorksheets";
const IMPORTS_KEPT = 100;

const importsIn = (db) =>
  readStoredJson(v.array(v.tuple([v.string(), v.string()])), readSetting(db, IMPORTS_SETTING)) ??
  [];

/** The ids of the properties that this very file was imported into, latest first. */
export const propertiesThatTook = (db, { digest }) =>
  importsIn(db).flatMap(([propertyId, known]) => (known === digest ? [propertyId] : []));

function rememberImport(tx, propertyId, { digest }) {
  const others = importsIn(tx).filter(([id, known]) => id !== propertyId || known !== digest);
  const latest = [[propertyId, digest], ...others].slice(0, IMPORTS_KEPT);
  return putSetting(tx, IMPORTS_SETTING, JSON.stringify(latest));
}

/** What an import into `propertyId`, or without one into a new property, would do. */
export function previewImport(db, worksheet, { propertyId, choices }) {
  const house = describeHouse(db.records, propertyId);
  // A property that was emptied since takes the file as if for the first time.
  const hasRecords = house && house.circuits.length + house.fixtures.length > 0;
  const isRepeat = Boolean(hasRecords) && propertiesThatTook(db, worksheet).includes(propertyId);
  return planImport(worksheet, house, { ...choices, isRepeat });
}

/** Ids in rising order. Random ones scatter a large import over every page of each index. */
function idSeries(tx) {
  const prefix = tx.newId().slice(0, 12);
  let count = 0;
  return () => prefix + (count += 1).toString(36).padStart(4, "0");
}

const LINKS = ["id", "panelId", "circuitId", "roomId", "feederCircuitId"];

/** A function that puts lasting ids in place of the plan's own, in the row that it is given. */
function idSwapper(tx, { panels, circuits, rooms, fixtures }) {
  const nextId = idSeries(tx);
  const ids = new Map([panels, circuits, rooms, fixtures].flat().map(({ id }) => [id, nextId()]));
  return (row) => {
    for (const link of LINKS) if (ids.has(row[link])) row[link] = ids.get(row[link]);
    return row;
  };
}

async function carryOut(tx, plan, propertyId, firstSortIndex) {
  const withIds = idSwapper(tx, plan);
  const added = {
    panels: plan.panels.map((panel, index) => ({
      ...readFields(panelFields, panel),
      id: panel.id,
      propertyId,
      sortIndex: firstSortIndex + index,
    })),
    circuits: plan.circuits.map((circuit) => ({ ...circuit, revision: 0, updatedAt: tx.now })),
    rooms: plan.rooms.map((room) => ({ ...room, propertyId })),
    fixtures: plan.fixtures.map((fixture) => ({ ...fixture, propertyId })),
  };
  for (const [table, rows] of Object.entries(added)) await tx.insert(table, rows.map(withIds));

  for (const [table, changes] of groupBy(acceptedIn(plan), (change) => change.table)) {
    const rows = [...groupBy(changes, ({ id }) => id)].map(([id, own]) =>
      Object.assign(
        { ...tx.records[table].get(id), updatedAt: tx.now },
        ...own.map((one) => one.values),
      ),
    );
    await tx.update(table, rows.map(withIds));
  }
}

/**
 * Imports a worksheet of readWorksheet into the property `propertyId`, or without one into a new
 * property called `name`. Resolves to that property's id and the plan that was carried out.
 * `previewed` is `{ records, plan }` for the same `choices`, and is used if no record has changed since.
 *
 * No observation is written, not even to file it under a new room: the described house does that.
 */
export const importWorksheet = (db, worksheet, { propertyId, name, choices, previewed }) =>
  db.write(async (tx) => {
    const house = propertyId ? houseIn(tx, propertyId) : null;
    const targetId = house?.id ?? (await putProperty(tx, { name }));
    const plan =
      previewed?.records === tx.records
        ? previewed.plan
        : previewImport(tx, worksheet, { propertyId, choices });
    await carryOut(tx, plan, targetId, house ? nextSortIndex(house) : 0);
    await rememberImport(tx, targetId, worksheet);
    return { propertyId: targetId, plan };
  });
