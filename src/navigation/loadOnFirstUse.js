import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";

import { useAppearance } from "../context/AppearanceContext.js";

/**
 * A screen whose code is fetched when it first shows, or sooner through its `preload()`.
 * React.lazy would hold each first showing back for Suspense's 300 ms.
 */
export function loadOnFirstUse(importModule, exportName) {
  let loaded;
  const preload = async () => (loaded ??= { Screen: (await importModule())[exportName] });

  function LateScreen(props) {
    const { sheet, palette } = useAppearance();
    const [outcome, setOutcome] = useState(loaded);
    useEffect(() => void preload().then(setOutcome, (error) => setOutcome({ error })), []);

    if (outcome?.error) throw outcome.error;
    if (outcome) return <outcome.Screen {...props} />;
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={palette.brand}
        size="large"
        style={sheet.fill}
      />
    );
  }
  return Object.assign(LateScreen, { preload });
}
