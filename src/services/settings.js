// Keys: safetyAcknowledgedAt, setupSeenAt, appearance, units, lastExportAt, lastBackupAt,
// walkdownDraft, and walkdownBriefedAt:<property id>.

export const DRAFT_SETTING = "walkdownDraft";

export const briefedSetting = (propertyId) => `walkdownBriefedAt:${propertyId}`;

/** Stores the value as text; null removes the setting. */
export function putSetting(tx, key, value) {
  if (value === null) return tx.remove("settings", [key]);
  const rows = [{ key, value: String(value) }];
  return tx.settings.has(key) ? tx.update("settings", rows) : tx.insert("settings", rows);
}

export const saveSetting = (db, key, value) => db.write((tx) => putSetting(tx, key, value));

export const readSetting = (db, key) => db.settings.get(key)?.value;
