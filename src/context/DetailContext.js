import { useNavigation } from "@react-navigation/native";
import { createContext, useCallback, useContext } from "react";
import { shallowEqual } from "react-redux";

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

/** Around the list of a two-pane layout: the route that it opened in the second pane, if any. */
export const OpenDetailContext = createContext(null);

/** The props of a row that opens a detail: `onPress`, and `isOpen` while that detail is beside it. */
export function useDetailLink(screen, params) {
  const openDetail = useOpenDetail();
  const open = useContext(OpenDetailContext);
  return {
    onPress: () => openDetail(screen, params),
    isOpen: open?.name === screen && shallowEqual(open.params, params),
  };
}
