import * as v from "valibot";

import { SCHEMA_VERSION, upgradeBackupTables } from "../database/migrations.js";
import { RECORD_TABLES } from "../database/tables.js";
import { newerBackupError } from "../formats/backupEnvelope.js";
import { fileError } from "../formats/fileError.js";
import { groupBy, indexById } from "../rules/collections.js";
import { circuitProblem, feederProblem } from "../rules/panel/fit.js";
import {
  areaFields,
  circuitFields,
  fixtureFields,
  panelFields,
  propertyFields,
  readFields,
  resultFields,
  roomFields,
} from "../rules/records/fields.js";
import { InputError } from "../rules/records/inputError.js";

const text = v.pipe(v.string(), v.nonEmpty());
const optionalText = v.nullable(text);
const whole = v.pipe(v.number(), v.safeInteger());
// Any moment that a Date can hold, since a device's clock may be set to before 1970.
const time = v.pipe(whole, v.minValue(-8.64e15), v.maxValue(8.64e15));

const revision = v.pipe(whole, v.minValue(0));
const handle = { slotName: text, panelId: v.string(), panelName: v.string(), revision };

const table = (columns) => v.array(v.looseObject({ id: text, ...columns }));

// What every format has, and so all that an upgrade can rely on.
const outline = v.looseObject({
  schemaVersion: v.pipe(whole, v.minValue(1)),
  tables: v.record(v.string(), v.array(v.looseObject({}))),
});

// Only the columns that the user never types are declared here. The rest follow FIELDS.
const contentsShape = v.object({
  savedAt: time,
  partial: v.optional(v.boolean(), false),
  tables: v.object({
    properties: table({ createdAt: time, updatedAt: time }),
    panels: table({ propertyId: text, sortIndex: whole }),
    circuits: table({ panelId: text, updatedAt: time, revision }),
    rooms: table({ propertyId: text }),
    deletedRooms: table({ propertyId: text }),
    fixtures: table({ propertyId: text }),
    observations: table({
      circuitId: text,
      fixtureId: optionalText,
      areaText: optionalText,
      observedAt: time,
      subjectName: text,
      roomId: optionalText,
      roomName: optionalText,
      ...handle,
    }),
    emptyTests: table({ circuitId: text, observedAt: time, ...handle }),
    settings: v.array(v.object({ key: text, value: v.string() })),
  }),
});

const FIELDS = {
  properties: propertyFields,
  panels: panelFields,
  circuits: circuitFields,
  rooms: roomFields,
  deletedRooms: roomFields,
  fixtures: fixtureFields,
  observations: resultFields,
  emptyTests: v.object({}),
};

function check(holds, cause) {
  if (!holds) throw new InputError({ root: cause });
}

function shaped(shape, contents) {
  const { output, issues } = v.safeParse(shape, contents, { abortEarly: true });
  check(
    !issues,
    `${(issues && v.getDotPath(issues[0])) ?? "Its content"} is missing or of the wrong type.`,
  );
  return output;
}

function checkUnique(rows, keyOf, what) {
  check(new Set(rows.map(keyOf)).size === rows.length, `Two ${what} are the same.`);
}

function checkLinks(records) {
  const { properties, panels, circuits, rooms, deletedRooms, fixtures, observations } = records;
  for (const rows of [panels, rooms, deletedRooms, fixtures]) {
    for (const row of rows.values()) {
      check(properties.has(row.propertyId), `${row.name} belongs to no property.`);
    }
  }
  for (const { panelId, label } of circuits.values()) {
    check(panels.has(panelId), `${label} belongs to no panel.`);
  }
  for (const { name, propertyId, roomId, circuitId } of fixtures.values()) {
    const isAtHome = (id, owner) => !id || owner?.propertyId === propertyId;
    check(
      isAtHome(roomId, rooms.get(roomId)) &&
        isAtHome(circuitId, panels.get(circuits.get(circuitId)?.panelId)),
      `The room or circuit of ${name} is not in its property.`,
    );
  }
  for (const { circuitId } of records.emptyTests.values()) {
    check(circuits.has(circuitId), "A test belongs to no circuit.");
  }
  for (const { circuitId, fixtureId, areaText } of observations.values()) {
    check(circuits.has(circuitId), "An observation belongs to no circuit.");
    check(!fixtureId !== !areaText, "An observation must name either a fixture or an area.");
    if (areaText) readFields(areaFields, { name: areaText });
  }
}

function checkPanels(records) {
  const circuitsOf = groupBy(records.circuits.values(), ({ panelId }) => panelId);
  for (const panel of records.panels.values()) {
    const circuits = circuitsOf.get(panel.id) ?? [];
    const checkFits = (problem) => check(!problem, `On ${panel.name}, ${problem?.cause}.`);
    checkFits(feederProblem(panel, records));
    for (const circuit of circuits) checkFits(circuitProblem(panel, circuit, circuits));
  }
}

function checkedContents(contents) {
  const { schemaVersion, ...older } = shaped(outline, contents);
  const upgraded = { ...older, tables: upgradeBackupTables(older.tables, schemaVersion) };
  const { tables, savedAt, partial } = shaped(contentsShape, upgraded);

  const records = {};
  for (const name of Object.keys(RECORD_TABLES)) {
    checkUnique(tables[name], ({ id }) => id, `ids in ${name}`);
    const cleaned = tables[name].map((row) => Object.assign(row, readFields(FIELDS[name], row)));
    records[name] = indexById(cleaned);
  }
  // Not by nameKey: format 1 let two names differ by their quotes alone.
  for (const name of ["panels", "rooms", "deletedRooms"]) {
    checkUnique(
      tables[name],
      (row) => `${row.propertyId} ${row.name.toLowerCase()}`,
      `names in ${name}`,
    );
  }
  checkUnique(tables.settings, ({ key }) => key, "settings");
  checkLinks(records);
  checkPanels(records);
  return { savedAt, partial, records, settings: tables.settings };
}

/** A decrypted backup as `{ savedAt, partial, records, settings }`, held to the editors' rules. */
export function readContents(contents) {
  if (contents?.schemaVersion > SCHEMA_VERSION) throw newerBackupError();
  try {
    return checkedContents(contents);
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    throw fileError(`This backup holds records that the app cannot use. ${error.message}`);
  }
}
