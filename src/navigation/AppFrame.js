import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { CrashGuard } from "../components/Common/CrashGuard.js";
import { DialogHost } from "../components/Common/DialogHost.js";
import { AppearanceProvider, useAppearance } from "../context/AppearanceContext.js";
import { DatabaseContext, useSetting } from "../context/DatabaseContext.js";
import { CannotOpenScreen } from "../screens/onboarding/CannotOpenScreen.js";
import { OpeningScreen } from "../screens/onboarding/OpeningScreen.js";
import { appStoreOf } from "../store/appStore.js";
import { RootStack } from "./RootStack.js";

function Edges({ children }) {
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

function Screens({ db, error }) {
  if (error) return <CannotOpenScreen error={error} />;
  if (!db) return <OpeningScreen />;
  return (
    <StoreProvider store={appStoreOf(db)}>
      <RootStack />
    </StoreProvider>
  );
}

function Appearance({ children }) {
  return <AppearanceProvider appearance={useSetting("appearance")}>{children}</AppearanceProvider>;
}

/** The providers around the navigator, for the `db` or the `error` that startUp gives in time. */
export function AppFrame({ db, error }) {
  return (
    <SafeAreaProvider>
      <DatabaseContext value={db}>
        <Appearance>
          <Edges>
            <Screens db={db} error={error} />
          </Edges>
        </Appearance>
      </DatabaseContext>
    </SafeAreaProvider>
  );
}
