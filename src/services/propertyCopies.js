import { RECORD_TABLES } from "../database/tables.js";
import { unique } from "../rules/collections.js";
import { InputError } from "../rules/records/inputError.js";
import { LIMITS } from "../rules/records/limits.js";
import { cleanLine, nameKey } from "../rules/text/text.js";

/** The column through which each table's rows belong to a property, and the table that it names. */
const OWNERS = {
  panels: ["propertyId", "properties"],
  circuits: ["panelId", "panels"],
  rooms: ["propertyId", "properties"],
  deletedRooms: ["propertyId", "properties"],
  fixtures: ["propertyId", "properties"],
  observations: ["circuitId", "circuits"],
  emptyTests: ["circuitId", "circuits"],
};

/** The rows of these properties and of no other, as an array for each table, parents first. */
export function rowsOfProperties(records, propertyIds) {
  const tables = {};
  for (const table of Object.keys(RECORD_TABLES)) {
    const [column, owner] = table === "properties" ? ["id"] : OWNERS[table];
    const wanted = new Set(owner ? tables[owner].map(({ id }) => id) : propertyIds);
    tables[table] = [...records[table].values()].filter((row) => wanted.has(row[column]));
  }
  return tables;
}

const idColumnsOf = (table) => RECORD_TABLES[table].filter((name) => /^id$|Id$/.test(name));

/**
 * A new id for each one in `tables`, also those that an observation keeps of a deleted fixture or
 * panel. They sort as the old ones did, since ids order the observations of one save.
 */
function newIdsFor(tx, tables) {
  const mentioned = Object.entries(tables).flatMap(([table, rows]) =>
    idColumnsOf(table).flatMap((column) => rows.map((row) => row[column])),
  );
  const prefix = tx.newId().slice(0, 15);
  const inOrder = unique(mentioned.filter(Boolean)).sort();
  return new Map(inOrder.map((id, rank) => [id, prefix + rank.toString(36).padStart(5, "0")]));
}

/** Two properties of one name could not be told apart, and the wrong one might be deleted. */
function untakenName(name, taken) {
  let free = name;
  for (let count = 1; taken.has(nameKey(free)); count += 1) {
    const ending = count === 1 ? " (copy)" : ` (copy ${count})`;
    free = cleanLine(name.slice(0, LIMITS.propertyName - ending.length) + ending);
  }
  taken.add(nameKey(free));
  return free;
}

/**
 * Adds copies of these properties of a backup of openBackup, and changes nothing that is stored.
 * Resolves to the new properties' rows.
 */
export const addFromBackup = (db, backup, propertyIds) =>
  db.write(async (tx) => {
    const tables = rowsOfProperties(backup.records, propertyIds);
    if (tables.properties.length === 0) throw new InputError({ root: "Tick a property to add." });
    const newIds = newIdsFor(tx, tables);
    const taken = new Set([...tx.records.properties.values()].map(({ name }) => nameKey(name)));

    const copies = {};
    for (const [table, rows] of Object.entries(tables)) {
      const columns = idColumnsOf(table);
      copies[table] = rows.map((row) => {
        const copy = { ...row };
        for (const column of columns) copy[column] = newIds.get(row[column]) ?? row[column];
        if (table === "properties") copy.name = untakenName(row.name, taken);
        return copy;
      });
      await tx.insert(table, copies[table]);
    }
    return copies.properties;
  });
