import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";

import { CrashGuard } from "../components/Common/CrashGuard.js";
import { useAppearance } from "../context/AppearanceContext.js";
import { useSetting } from "../context/DatabaseContext.js";
import { prepareDateTexts } from "../rules/text/dates.js";
import { SafetyScreen } from "../screens/onboarding/SafetyScreen.js";
import { SetupScreen } from "../screens/onboarding/SetupScreen.js";
import { PropertiesScreen } from "../screens/properties/PropertiesScreen.js";
import { MapScreen, PropertyTabs } from "./lateScreens.js";
import { loadOnFirstUse, usePreloading } from "./loadOnFirstUse.js";
import { STACK_OPTIONS } from "./stackOptions.js";

const Stack = createNativeStackNavigator();

const SettingsScreen = loadOnFirstUse(
  () => import("../screens/settings/SettingsScreen.js"),
  "SettingsScreen",
);
const FILE_SCREENS = ["Files", "Import", "Backup", "Restore"].map((name) => ({
  name,
  component: loadOnFirstUse(() => import("../screens/files/index.js"), `${name}Screen`),
}));

const LIKELIEST_FIRST = [
  () => PropertyTabs.preload().then(prepareDateTexts),
  MapScreen.preload,
  SettingsScreen.preload,
  ...FILE_SCREENS.map(({ component }) => component.preload),
];

const guardScreen = ({ navigation, children }) => (
  <CrashGuard navigation={navigation}>{children}</CrashGuard>
);

const DOCUMENT_TITLE = { formatter: () => "Breaker Mapper" };

export function RootStack() {
  const { scheme, palette } = useAppearance();
  const acknowledged = useSetting("safetyAcknowledgedAt");
  const setupSeen = useSetting("setupSeenAt");

  const theme = useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page } };
  }, [scheme, palette]);

  usePreloading(LIKELIEST_FIRST);

  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={guardScreen}>
        {!acknowledged && <Stack.Screen name="FirstRunSafety" component={SafetyScreen} />}
        {acknowledged && !setupSeen && (
          <>
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen
              {...FILE_SCREENS.find(({ name }) => name === "Restore")}
              name="FirstRunRestore"
            />
          </>
        )}
        {acknowledged && setupSeen && (
          <>
            <Stack.Screen name="Properties" component={PropertiesScreen} />
            <Stack.Screen name="Property" component={PropertyTabs} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Safety" component={SafetyScreen} />
            {FILE_SCREENS.map((screen) => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
