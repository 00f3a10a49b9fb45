import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";

import { useAppearance } from "../context/AppearanceContext.js";

const PRELOAD_PAUSE_MS = 300;

/**
 * A screen whose code is fetched when it first shows, or sooner through usePreloading.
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

/**
 * Runs `steps` one after the other, with time for a tap between them. Screens that are preloaded so open at
 * once, and even if the server has stopped. A failure shows when its screen is opened.
 */
export function usePreloading(steps) {
  useEffect(() => {
    let isWanted = true;
    let timer;
    async function preloadFrom(index) {
      await steps[index]().catch(() => {});
      if (isWanted && steps[index + 1])
        timer = setTimeout(preloadFrom, PRELOAD_PAUSE_MS, index + 1);
    }
    timer = setTimeout(preloadFrom, 0, 0);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [steps]);
}
