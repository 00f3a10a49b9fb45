import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

/** The width that a tablet's list takes from the detail beside it. */
export const ListWidthContext = createContext(0);

export const usePaneWidth = () => useWindowDimensions().width - useContext(ListWidthContext);
