import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Provider as StoreProvider } from "react-redux";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { CrashGuard } from "./src/components/Common/CrashGuard.js";
import { DialogHost } from "./src/components/Common/DialogHost.js";
import { DatabaseContext, useSetting } from "./src/context/DatabaseContext.js";
import { AppearanceProvider, useAppearance } from "./src/context/AppearanceContext.js";
import { startUp } from "./src/context/startUp.js";
import { RootStack } from "./src/navigation/RootStack.js";
import { CannotOpenScreen } from "./src/screens/onboarding/CannotOpenScreen.js";

preventAutoHideAsync();

function Frame({ children }) {
  const { scheme, sheet } = useAppearance();
  return (
    <SafeAreaView role="main" edges={["left", "right"]} style={sheet.page}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <CrashGuard>
        <DialogHost>{children}</DialogHost>
      </CrashGuard>
    </SafeAreaView>
  );
}

function OpenApp() {
  return (
    <AppearanceProvider appearance={useSetting("appearance")}>
      <Frame>
        <RootStack />
      </Frame>
    </AppearanceProvider>
  );
}

export default function App() {
  const [started, setStarted] = useState(null);
  useEffect(() => void startUp().then(setStarted), []);
  useEffect(() => void (started && hideAsync()), [started]);

  return (
    <SafeAreaProvider>
      {started?.error && (
        <AppearanceProvider>
          <Frame>
            <CannotOpenScreen error={started.error} />
          </Frame>
        </AppearanceProvider>
      )}
      {started?.db && (
        <DatabaseContext value={started.db}>
          <StoreProvider store={started.store}>
            <OpenApp />
          </StoreProvider>
        </DatabaseContext>
      )}
    </SafeAreaProvider>
  );
}
