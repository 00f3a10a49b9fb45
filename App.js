import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { loadFonts, startUp } from "./src/context/startUp.js";

preventAutoHideAsync();

/** The database opens off the main thread, so the screens' code is loaded and first run meanwhile. */
export default function App() {
  const [code, setCode] = useState(null);
  const [opened, setOpened] = useState(null);
  useEffect(() => {
    startUp().then(setOpened);
    loadFonts()
      .then(() => import("./src/navigation/AppFrame.js"))
      .then(setCode);
  }, []);
  useEffect(() => void (code && opened && hideAsync()), [code, opened]);
  return code && <code.AppFrame {...opened} />;
}
