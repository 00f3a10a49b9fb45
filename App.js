import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { loadFonts, startUp } from "./src/context/startUp.js";

preventAutoHideAsync();

/** The database opens off the main thread, so the screens' code is loaded meanwhile. */
async function load() {
  const [opened, { OpenedApp }] = await Promise.all([
    startUp(),
    loadFonts().then(() => import("./src/navigation/OpenedApp.js")),
  ]);
  return <OpenedApp {...opened} />;
}

export default function App() {
  const [app, setApp] = useState(null);
  useEffect(() => void load().then(setApp), []);
  useEffect(() => void (app && hideAsync()), [app]);
  return app;
}
