import { useEffect, useState } from "react";
import { View } from "react-native";

import { useLook } from "../../context/LookContext.js";

const DOUBLE_TAP_MS = 300;

/** Covers what has just appeared, so that the second tap of a double tap cannot answer it. */
export function TapShield() {
  const { sheet } = useLook();
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? <View testID="tap-shield" collapsable={false} style={sheet.overlay} /> : null;
}
