import { BOOLEAN_COLUMNS, TABLES } from "./tables.js";

// The rows are mirrored in memory. Temporary triggers note which ones a transaction touched,
// cascades included, so that a commit costs what it changed and not what is stored.

const NAMES = Object.keys(TABLES);

const noteTouch = (table, event, row) => `
  CREATE TEMP TRIGGER IF NOT EXISTS ${table}_${event} AFTER ${event} ON main.${table}
  BEGIN INSERT INTO touched VALUES ('${table}', ${row}.${TABLES[table][0]}); END;`;

export const WATCH_CHANGES = `
  CREATE TEMP TABLE IF NOT EXISTS touched (tableName TEXT, rowKey TEXT);
  ${NAMES.map((table) => noteTouch(table, "INSERT", "NEW") + noteTouch(table, "UPDATE", "NEW") + noteTouch(table, "DELETE", "OLD")).join("")}`;

const touchedKeys = (table) => `FROM touched WHERE tableName = '${table}'`;

const rowsAsJson = (table, filter = "") => `
  (SELECT json_group_array(json_array(${TABLES[table]}))
   FROM (SELECT * FROM ${table} ${filter} ORDER BY rowid)) AS ${table}`;

const READ_ALL = `SELECT ${NAMES.map((table) => rowsAsJson(table))}`;

const changesAsJson = (table) => `
  ${rowsAsJson(table, `WHERE ${TABLES[table][0]} IN (SELECT rowKey ${touchedKeys(table)})`)},
  (SELECT json_group_array(rowKey) ${touchedKeys(table)}) AS ${table}Touched`;

function parseRows(table, json) {
  const columns = TABLES[table];
  const isBoolean = columns.map((name) => BOOLEAN_COLUMNS.includes(name));
  const rows = new Map();
  for (const cells of JSON.parse(json)) {
    const row = {};
    for (let index = 0; index < columns.length; index += 1) {
      row[columns[index]] = isBoolean[index] ? cells[index] === 1 : cells[index];
    }
    rows.set(cells[0], row);
  }
  return rows;
}

/** Every table, each as a Map of its rows by key. */
export async function readTables(connection) {
  const found = await connection.getFirstAsync(READ_ALL);
  return Object.fromEntries(NAMES.map((table) => [table, parseRows(table, found[table])]));
}

/** Whether reading fails on a ruined file. In browsers only execAsync passes on SQLite's reason. */
export const isDamaged = (connection) =>
  connection.execAsync(READ_ALL).then(
    () => false,
    ({ message }) => /malformed|not a database/.test(message),
  );

const READ_CHANGES = `SELECT ${NAMES.map(changesAsJson)}`;

function merged(before, touched, present) {
  // After a restore every row is new, and their order is the stored one.
  if ([...before.keys()].every((key) => touched.has(key))) return present;
  const rows = new Map(before);
  for (const key of touched) if (!present.has(key)) rows.delete(key);
  for (const [key, row] of present) rows.set(key, row);
  return rows;
}

/** New Maps for the tables that the open transaction touched; `tables` itself is left alone. */
export async function readChangedTables(connection, tables) {
  const found = await connection.getFirstAsync(READ_CHANGES);
  await connection.execAsync("DELETE FROM touched");
  const changed = {};
  for (const table of NAMES) {
    const touched = JSON.parse(found[`${table}Touched`]);
    if (touched.length === 0) continue;
    const present = parseRows(table, found[table]);
    changed[table] = merged(tables[table], new Set(touched), present);
  }
  return changed;
}
