import { CommonActions, useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useCallback, useState } from "react";
import { Platform, useWindowDimensions, View } from "react-native";

import { CrashGuard } from "../components/Common/CrashGuard.js";
import { DeletedRecord } from "../components/Common/DeletedRecord.js";
import { EmptyState } from "../components/Common/Surfaces.js";
import { useAppearance } from "../context/AppearanceContext.js";
import { useRecords } from "../context/DatabaseContext.js";
import { AboveTabsContext, FillPaneContext, OpenDetailContext } from "../context/DetailContext.js";
import { HouseContext } from "../context/HouseContext.js";
import { ListWidthContext, useIsCramped } from "../context/PaneContext.js";
import { describeHouse } from "../rules/records/house.js";
import { TWO_PANE_WIDTH } from "../styles/layout.js";
import { DETAILS, needsFullWidth, TABS } from "./propertyRoutes.js";
import { STACK_OPTIONS } from "./stackOptions.js";
import { TabBar } from "./TabBar.js";

const Stack = createNativeStackNavigator();

const useIsWide = () => useWindowDimensions().width >= TWO_PANE_WIDTH;

function HouseScope({ propertyId, children }) {
  const house = describeHouse(useRecords(), propertyId);
  return house ? <HouseContext value={house}>{children}</HouseContext> : <DeletedRecord />;
}

function ListWithBar({ tab, tabs, children }) {
  return (
    <>
      <AboveTabsContext value>{children}</AboveTabsContext>
      <TabBar current={tab} onChoose={(name) => tabs.navigate(name)} />
    </>
  );
}

/** The stack's first screen: the list on a phone, and the empty second pane on a tablet. */
function FirstScreen({ tab, tabs }) {
  const { sheet } = useAppearance();
  const { List, icon, prompt } = TABS[tab];
  return useIsWide() ? (
    <View style={sheet.emptyPane}>
      <EmptyState icon={icon} title="Nothing chosen yet" text={prompt} />
    </View>
  ) : (
    <ListWithBar tab={tab} tabs={tabs}>
      <List />
    </ListWithBar>
  );
}

/** The stack keeps its place in the tree at any width, so resizing keeps its screens and their text. */
function Panes({ tab, tabs, propertyId, state, stack, children }) {
  const { sheet } = useAppearance();
  const { List } = TABS[tab];
  const isCramped = useIsCramped();
  const twoPanes = useIsWide() && !state.routes.some((route) => needsFullWidth(route, isCramped));
  // A browser would let the keyboard into a covered tab. Phones detach it by themselves.
  const isCovered = !useIsFocused() && Platform.OS === "web";
  const [listWidth, setListWidth] = useState(0);
  const fillPane = useCallback(
    (name, params) =>
      stack.dispatch(({ routes }) =>
        CommonActions.reset({ index: 1, routes: [routes[0], { name, params }] }),
      ),
    [stack],
  );

  return (
    <View style={[sheet.panes, isCovered && sheet.hidden]}>
      {twoPanes && (
        <View
          style={sheet.listPane}
          onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
        >
          <CrashGuard navigation={tabs}>
            <HouseScope propertyId={propertyId}>
              <FillPaneContext value={fillPane}>
                <OpenDetailContext value={state.routes[1]}>
                  <ListWithBar tab={tab} tabs={tabs}>
                    <List />
                  </ListWithBar>
                </OpenDetailContext>
              </FillPaneContext>
            </HouseScope>
          </CrashGuard>
        </View>
      )}
      <View style={sheet.grow}>
        <ListWidthContext value={twoPanes ? listWidth : 0}>{children}</ListWidthContext>
      </View>
    </View>
  );
}

export function TabStack({ tab, tabs, propertyId }) {
  const panes = ({ state, navigation, children }) => (
    <Panes {...{ tab, tabs, propertyId, state }} stack={navigation}>
      {children}
    </Panes>
  );
  const scoped = ({ navigation, children }) => (
    <CrashGuard navigation={navigation}>
      <HouseScope propertyId={propertyId}>{children}</HouseScope>
    </CrashGuard>
  );

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} layout={panes} screenLayout={scoped}>
      <Stack.Screen name="List">{() => <FirstScreen tab={tab} tabs={tabs} />}</Stack.Screen>
      {Object.entries(DETAILS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
