import { useNavigation } from "@react-navigation/native";
import { createContext, useCallback, useContext, useSyncExternalStore } from "react";

import { readSetting } from "../services/settings.js";

export const DatabaseContext = createContext(null);

export const useDatabase = () => useContext(DatabaseContext);

export function useSetting(key) {
  const db = useDatabase();
  return useSyncExternalStore(db.subscribe, () => readSetting(db, key));
}

export const useUnits = () => useSetting("units") ?? "watts";

/** The committed records. A covered screen waits until it shows again, so a save redraws only one. */
export function useRecords() {
  const db = useDatabase();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (refresh) => {
      const stopCommits = db.subscribe(() => navigation.isFocused() && refresh());
      const stopFocus = navigation.addListener("focus", refresh);
      return () => {
        stopCommits();
        stopFocus();
      };
    },
    [db, navigation],
  );
  return useSyncExternalStore(subscribe, () => db.records);
}
