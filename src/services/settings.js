// Keys: safetyAcknowledgedAt, setupSeenAt, appearance, units, lastExportAt, lastBackupAt,
// importedWorksheets, walkdownDraft, breakersOff, and walkdownBriefedAt:<property id>.

export const DRAFT_SETTING = "walkdownDraft";

export const BREAKERS_OFF_SETTING = "breakersOff";

/** These describe this device's user and this moment, so no backup holds or replaces them. */
export const UNFINISHED_WORK = [DRAFT_SETTING, BREAKERS_OFF_SETTING];

export const briefedSetting = (propertyId) => `walkdownBriefedAt:${propertyId}`;

/** Stores the value as text; null removes the setting. */
export function putSetting(tx, key, value) {
  if (value === null) return tx.remove("settings", [key]);
  const rows = [{ key, value: String(value) }];
  return tx.settings.has(key) ? tx.update("settings", rows) : tx.insert("settings", rows);
}

export const saveSetting = (db, key, value) => db.write((tx) => putSetting(tx, key, value));

export const readSetting = (db, key) => db.settings.get(key)?.value;
