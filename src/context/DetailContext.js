import { useNavigation } from "@react-navigation/native";
import { createContext, useCallback, useContext } from "react";

/** Set around the list of a two-pane layout: the function that fills the second pane. */
export const FillPaneContext = createContext(null);

/** True where the tab bar lies below the page and already clears the home bar. */
export const AboveTabsContext = createContext(false);

/** `open(screen, params)` pushes on a phone, and from a tablet's list fills the second pane. */
export function useOpenDetail() {
  const navigation = useNavigation();
  const fillPane = useContext(FillPaneContext);
  const push = useCallback((screen, params) => navigation.push(screen, params), [navigation]);
  return fillPane ?? push;
}
