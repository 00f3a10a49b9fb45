import * as v from "valibot";

import { SCHEMA_VERSION } from "../database/migrations.js";
import { RECORD_TABLES } from "../database/tables.js";
import { sealBackup, unsealBackup } from "../formats/backupEnvelope.js";
import { fileName } from "../formats/fileNames.js";
import { readFields } from "../rules/records/fields.js";
import { readContents } from "./backupContents.js";
import { mustFind } from "./guards.js";
import { rowsOfProperties } from "./propertyCopies.js";
import { UNFINISHED_WORK } from "./settings.js";

export const SHORTEST_PASSWORD = 8;

const password = v.pipe(v.string(), v.normalize("NFC"));

const newPasswordFields = v.pipe(
  v.object({
    password: v.pipe(
      password,
      v.check(
        (typed) => [...typed].length >= SHORTEST_PASSWORD,
        `Use at least ${SHORTEST_PASSWORD} characters.`,
      ),
    ),
    repeated: password,
  }),
  v.forward(
    v.check((typed) => typed.password === typed.repeated, "The two passwords are not the same."),
    ["repeated"],
  ),
);

// A breaker may still be off, and this device's user has already been through the first run.
const KEPT_ON_RESTORE = [...UNFINISHED_WORK, "safetyAcknowledgedAt", "setupSeenAt"];

// A backup of one property has none of its own.
const PREFERENCES = ["appearance", "units"];

const rowsOf = (table) => [...table.values()];

const everything = ({ records, settings }) => ({
  tables: {
    ...Object.fromEntries(Object.entries(records).map(([name, rows]) => [name, rowsOf(rows)])),
    settings: rowsOf(settings).filter(({ key }) => !UNFINISHED_WORK.includes(key)),
  },
});

// Settings are left out, as some of them name other properties.
const oneProperty = ({ records }, propertyId) => ({
  partial: true,
  tables: { ...rowsOfProperties(records, [propertyId]), settings: [] },
});

/**
 * An encrypted backup as `{ name, type, bytes }`: of the property `propertyId` alone, or without one
 * of everything but unfinished work.
 */
export async function backupFile(db, cipher, { propertyId, ...passwords }, savedAt) {
  const { password: chosen } = readFields(newPasswordFields, passwords);
  const property = propertyId && mustFind(db.records.properties, propertyId, "property");
  const held = property ? oneProperty(db, propertyId) : everything(db);
  return {
    name: fileName(property ? property.name : "Breaker Mapper", "backup", "json", savedAt),
    type: "application/json",
    bytes: await sealBackup(cipher, chosen, { schemaVersion: SCHEMA_VERSION, savedAt, ...held }),
  };
}

/** Decrypts and checks an envelope of readEnvelope. Nothing is written. */
export const openBackup = async (cipher, typedPassword, envelope) =>
  readContents(await unsealBackup(cipher, typedPassword, envelope));

function settingsAfterRestore(own, { savedAt, partial, settings }) {
  const restored = new Map(settings.map((row) => [row.key, row]));
  for (const key of UNFINISHED_WORK) restored.delete(key);
  restored.set("lastBackupAt", { key: "lastBackupAt", value: String(savedAt) });
  for (const key of partial ? [...KEPT_ON_RESTORE, ...PREFERENCES] : KEPT_ON_RESTORE) {
    if (own.has(key)) restored.set(key, own.get(key));
  }
  return rowsOf(restored);
}

/** Replaces all data with a backup of openBackup, which then counts as the last one made. */
export function restoreBackup(db, backup) {
  async function replace(tx) {
    await tx.remove("properties", [...tx.records.properties.keys()]);
    await tx.remove("settings", [...tx.settings.keys()]);
    for (const table of Object.keys(RECORD_TABLES)) {
      await tx.insert(table, rowsOf(backup.records[table]));
    }
    await tx.insert("settings", settingsAfterRestore(tx.settings, backup));
  }
  // An upgrade makes an old backup's rows longer, and it must open all the same.
  return db.write(replace, { anySize: true });
}
