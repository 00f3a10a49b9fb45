import { useWindowDimensions } from "react-native";

import { useTextScale } from "../../device/textSize";

const USUAL_PHONE_WIDTH = 360;

/** True on a small phone, and on any phone once its text is large. */
export const useIsNarrow = () => useWindowDimensions().width / useTextScale() < USUAL_PHONE_WIDTH;
