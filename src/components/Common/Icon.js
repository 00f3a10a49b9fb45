import Feather from "@expo/vector-icons/Feather";
import { Text } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";

export const glyphOf = (name) => String.fromCodePoint(Feather.glyphMap[name]);

/**
 * Decoration only: the words beside it carry the meaning. The font is loaded at start-up, so a bare
 * Text does the work of Feather's own two components, in lists with dozens of icons.
 */
export function Icon({ name, tone = "brand", size = 22 }) {
  const { sheet } = useAppearance();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[sheet.icon, sheet[`${tone}Text`], { fontSize: size }]}
    >
      {glyphOf(name)}
    </Text>
  );
}
