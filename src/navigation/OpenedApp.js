import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { CrashGuard } from "../components/Common/CrashGuard.js";
import { DialogHost } from "../components/Common/DialogHost.js";
import { AppearanceProvider, useAppearance } from "../context/AppearanceContext.js";
import { DatabaseContext, useSetting } from "../context/DatabaseContext.js";
import { CannotOpenScreen } from "../screens/onboarding/CannotOpenScreen.js";
import { appStoreOf } from "../store/appStore.js";
import { RootStack } from "./RootStack.js";

function Frame({ appearance, children }) {
  return (
    <AppearanceProvider appearance={appearance}>
      <Edges>{children}</Edges>
    </AppearanceProvider>
  );
}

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

function Screens() {
  return (
    <Frame appearance={useSetting("appearance")}>
      <RootStack />
    </Frame>
  );
}

/** The providers around the navigator, for the `db` or the `error` that startUp gave. */
export function OpenedApp({ db, error }) {
  return (
    <SafeAreaProvider>
      {error ? (
        <Frame>
          <CannotOpenScreen error={error} />
        </Frame>
      ) : (
        <DatabaseContext value={db}>
          <StoreProvider store={appStoreOf(db)}>
            <Screens />
          </StoreProvider>
        </DatabaseContext>
      )}
    </SafeAreaProvider>
  );
}
