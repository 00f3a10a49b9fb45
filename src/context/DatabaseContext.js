import { createContext, useContext, useSyncExternalStore } from "react";

import { readSetting } from "../services/settings.js";
import { useWhileShown } from "./useWhileShown.js";

export const DatabaseContext = createContext(null);

export const useDatabase = () => useContext(DatabaseContext);

const noChanges = () => () => {};

/** Undefined until the database is open. */
export function useSetting(key) {
  const db = useDatabase();
  return useSyncExternalStore(db?.subscribe ?? noChanges, () => db && readSetting(db, key));
}

export const useUnits = () => useSetting("units") ?? "watts";

/** The committed records. */
export function useRecords() {
  const db = useDatabase();
  return useWhileShown(db, () => db.records);
}
