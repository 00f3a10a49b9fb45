import * as v from "valibot";

import { RECORD_TABLES } from "../database/tables.js";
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

const LINKS = new Set(["id", "panelId", "circuitId", "roomId", "feederCircuitId"]);

/** A function that makes a table's row of a planned record, with lasting ids for the plan's own. */
function rowMaker(tx, { panels, circuits, rooms }, propertyId) {
  const nextId = idSeries(tx);
  const ids = new Map([...panels, ...circuits, ...rooms].map(({ id }) => [id, nextId()]));
  const defaults = { propertyId, revision: 0, updatedAt: tx.now };
  return (table, planned) => {
    const row = {};
    for (const column of RECORD_TABLES[table]) {
      const value = planned[column] ?? defaults[column] ?? null;
      row[column] = LINKS.has(column) ? (ids.get(value) ?? value) : value;
    }
    // Nothing in a plan refers to a new fixture, so it has no id there.
    row.id ??= nextId();
    return row;
  };
}

async function carryOut(tx, plan, propertyId, firstSortIndex) {
  const rowOf = rowMaker(tx, plan, propertyId);
  const panels = plan.panels.map((panel, index) => ({
    ...readFields(panelFields, panel),
    id: panel.id,
    sortIndex: firstSortIndex + index,
  }));
  const { circuits, rooms, fixtures } = plan;
  for (const [table, added] of Object.entries({ panels, circuits, rooms, fixtures })) {
    await tx.insert(
      table,
      added.map((one) => rowOf(table, one)),
    );
  }

  for (const [table, changes] of groupBy(acceptedIn(plan), (change) => change.table)) {
    const rows = [...groupBy(changes, ({ id }) => id)].map(([id, own]) => {
      const saved = { ...tx.records[table].get(id), updatedAt: tx.now };
      return rowOf(table, Object.assign(saved, ...own.map(({ values }) => values)));
    });
    await tx.update(table, rows);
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
