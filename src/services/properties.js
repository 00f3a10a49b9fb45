import { propertyFields, readFields } from "../rules/records/fields.js";
import { putRow } from "./guards.js";
import { briefedSetting, putSetting } from "./settings.js";

export function putProperty(tx, { id, ...input }) {
  const created = id ? {} : { createdAt: tx.now };
  const fields = readFields(propertyFields, input);
  return putRow(tx, "properties", { id, ...fields, ...created, updatedAt: tx.now });
}

/** Adds a property, or renames the one with `input.id`. Resolves to its id. */
export const saveProperty = (db, input) => db.write((tx) => putProperty(tx, input));

export const deleteProperty = (db, id) =>
  db.write(async (tx) => {
    await tx.remove("properties", [id]);
    await putSetting(tx, briefedSetting(id), null);
  });
