import Feather from "@expo/vector-icons/Feather";

import { useLook } from "../../context/LookContext.js";

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ name, tone = "brand", size = 22 }) {
  const { palette } = useLook();
  return <Feather aria-hidden name={name} size={size} color={palette[tone]} />;
}
