import { createContext, useContext } from "react";
import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";

const IsHiddenContext = createContext(false);

export const useIsPageHidden = () => useContext(IsHiddenContext);

/** Keeps a page mounted, laid out and scrolled as it is while another shows in its place. */
export function KeptPage({ isHidden, children }) {
  const { sheet } = useAppearance();
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[sheet.overlay, isHidden && sheet.unseen]}
    >
      <IsHiddenContext value={isHidden}>{children}</IsHiddenContext>
    </View>
  );
}
