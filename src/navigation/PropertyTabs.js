import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { HeaderBackContext } from "@react-navigation/elements";

import { TABS } from "./propertyRoutes.js";
import { TabStack } from "./TabStack.js";

const Tabs = createBottomTabNavigator();

// Each tab's stack draws the bar itself, because only the stack knows when a detail covers it.
const noBar = () => null;

export function PropertyTabs({ route }) {
  // This feeds only the stacks' own headers, which are off. In a browser it would be new
  // at each navigation, and redraw every tab.
  return (
    <HeaderBackContext value={undefined}>
      <Tabs.Navigator backBehavior="none" tabBar={noBar} screenOptions={{ headerShown: false }}>
        {Object.keys(TABS).map((tab) => (
          <Tabs.Screen key={tab} name={tab}>
            {({ navigation }) => (
              <TabStack tab={tab} tabs={navigation} propertyId={route.params.propertyId} />
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </HeaderBackContext>
  );
}
