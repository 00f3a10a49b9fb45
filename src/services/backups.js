import * as v from "valibot";

import { SCHEMA_VERSION } from "../database/migrations.js";
import { RECORD_TABLES } from "../database/tables.js";
import { sealBackup, unsealBackup } from "../formats/backupEnvelope.js";
import { fileName } from "../formats/fileNames.js";
import { readFields } from "../rules/records/fields.js";
import { readContents } from "./backupContents.js";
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

const rowsOf = (table) => [...table.values()];

/** Everything but unfinished work, encrypted, as `{ name, type, bytes }`. */
export async function backupFile(db, cipher, passwords, savedAt) {
  const { password: chosen } = readFields(newPasswordFields, passwords);
  const tables = {
    ...Object.fromEntries(Object.entries(db.records).map(([name, rows]) => [name, rowsOf(rows)])),
    settings: rowsOf(db.settings).filter(({ key }) => !UNFINISHED_WORK.includes(key)),
  };
  return {
    name: fileName("Breaker Mapper", "backup", "json", savedAt),
    type: "application/json",
    bytes: await sealBackup(cipher, chosen, { schemaVersion: SCHEMA_VERSION, savedAt, tables }),
  };
}

/** Decrypts and checks an envelope of readEnvelope. Nothing is written. */
export const openBackup = async (cipher, typedPassword, envelope) =>
  readContents(await unsealBackup(cipher, typedPassword, envelope));

/** Replaces all data with a backup of openBackup, which then counts as the last one made. */
export const restoreBackup = (db, { savedAt, records, settings }) =>
  db.write(async (tx) => {
    const restored = new Map(settings.map((row) => [row.key, row]));
    for (const key of UNFINISHED_WORK) restored.delete(key);
    restored.set("lastBackupAt", { key: "lastBackupAt", value: String(savedAt) });
    for (const key of KEPT_ON_RESTORE) {
      if (tx.settings.has(key)) restored.set(key, tx.settings.get(key));
    }

    await tx.remove("properties", [...tx.records.properties.keys()]);
    await tx.remove("settings", [...tx.settings.keys()]);
    for (const table of Object.keys(RECORD_TABLES)) await tx.insert(table, rowsOf(records[table]));
    await tx.insert("settings", rowsOf(restored));
  });
