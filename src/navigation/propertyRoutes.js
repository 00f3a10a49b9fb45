import { AuditScreen } from "../screens/audit/AuditScreen.js";
import { OutagePickerScreen } from "../screens/audit/OutagePickerScreen.js";
import { OutageScreen } from "../screens/audit/OutageScreen.js";
import { NameFixtureScreen } from "../screens/find/NameFixtureScreen.js";
import { CircuitDetailScreen } from "../screens/panels/CircuitDetailScreen.js";
import { CircuitEditorScreen } from "../screens/panels/CircuitEditorScreen.js";
import { LinkFixtureScreen } from "../screens/panels/LinkFixtureScreen.js";
import { PanelEditorScreen } from "../screens/panels/PanelEditorScreen.js";
import { PanelListScreen } from "../screens/panels/PanelListScreen.js";
import { ReviewScreen } from "../screens/panels/ReviewScreen.js";
import { ScheduleScreen } from "../screens/panels/ScheduleScreen.js";
import { FixtureEditorScreen } from "../screens/rooms/FixtureEditorScreen.js";
import { RoomListScreen } from "../screens/rooms/RoomListScreen.js";
import { SearchScreen } from "../screens/search/SearchScreen.js";
import { SummaryScreen } from "../screens/walkdown/SummaryScreen.js";
import { WalkdownScreen } from "../screens/walkdown/WalkdownScreen.js";
import { MapScreen } from "./lateScreens.js";

/** `prompt` fills a tablet's second pane until something is chosen. */
export const TABS = {
  Panels: { icon: "grid", List: PanelListScreen, prompt: "Choose a panel to see its breakers." },
  Rooms: { icon: "home", List: RoomListScreen, prompt: "Choose a fixture to see its details." },
  Search: { icon: "search", List: SearchScreen, prompt: "Choose a result to see more." },
  Audit: {
    icon: "bar-chart-2",
    List: AuditScreen,
    prompt: "Choose a circuit, or trace an outage.",
  },
};

/** The screens that any tab can open. */
export const DETAILS = {
  Schedule: ScheduleScreen,
  PanelEditor: PanelEditorScreen,
  CircuitDetail: CircuitDetailScreen,
  CircuitEditor: CircuitEditorScreen,
  LinkFixture: LinkFixtureScreen,
  FixtureEditor: FixtureEditorScreen,
  Review: ReviewScreen,
  Map: MapScreen,
  OutagePicker: OutagePickerScreen,
  Outage: OutageScreen,
  NameFixture: NameFixtureScreen,
  Walkdown: WalkdownScreen,
  WalkdownSummary: SummaryScreen,
};

/**
 * No tab or list may lead out of a walkdown unreminded. A phone on its side is as wide as a tablet, but
 * has the map's caption beside it, which leaves no room for a list too.
 */
export const needsFullWidth = ({ name }, isCramped) =>
  name === "Walkdown" || (name === "Map" && isCramped);
