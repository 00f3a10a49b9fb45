import { createContext, useContext } from "react";
import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";

const IsHiddenContext = createContext(false);

export const useIsPageHidden = () => useContext(IsHiddenContext);

/** Keeps a page mounted, and as it is, while another shows in its place. */
export function KeptPage({ isHidden, children }) {
  const { sheet } = useAppearance();
  return (
    <View style={isHidden ? sheet.hidden : sheet.fill}>
      <IsHiddenContext value={isHidden}>{children}</IsHiddenContext>
    </View>
  );
}
