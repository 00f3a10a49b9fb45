import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

import { useTextScale } from "../device/textSize";

const CRAMPED_HEIGHT = 560;

/** The width that a tablet's list takes from the detail beside it. */
export const ListWidthContext = createContext(0);

export const usePaneWidth = () => useWindowDimensions().width - useContext(ListWidthContext);

/** Whether the window, counted in normal-sized text, is too short for much to stay fixed on it. */
export const useIsCramped = () => useWindowDimensions().height / useTextScale() < CRAMPED_HEIGHT;
