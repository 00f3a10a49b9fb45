import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";

const DOUBLE_TAP_MS = 300;

/**
 * Covers what has just appeared, or just been uncovered, so that the second tap of a double tap
 * cannot answer it.
 */
export function TapShield() {
  const { sheet } = useAppearance();
  const navigation = useContext(NavigationContext);
  const [raised, setRaised] = useState(true);
  useEffect(() => navigation?.addListener("focus", () => setRaised(true)), [navigation]);
  useEffect(() => {
    const timer = raised && setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raised]);
  return raised ? <View testID="tap-shield" collapsable={false} style={sheet.overlay} /> : null;
}
