import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "react-redux";

/** Reads a store that has `subscribe`. A covered screen waits until it shows again, so a change redraws only one. */
export function useWhileShown(source, read) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (refresh) => {
      const stopChanges = source.subscribe(() => navigation.isFocused() && refresh());
      const stopFocus = navigation.addListener("focus", refresh);
      return () => {
        stopChanges();
        stopFocus();
      };
    },
    [source, navigation],
  );
  return useSyncExternalStore(subscribe, read);
}

/** useSelector for a screen that stays mounted under the walkdown. */
export function useSelectorWhileShown(select) {
  const store = useStore();
  return useWhileShown(store, () => select(store.getState()));
}
