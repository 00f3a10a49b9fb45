import { loadOnFirstUse } from "./loadOnFirstUse.js";

// Apart from their navigators, so that the root can fetch them ahead.

export const PropertyTabs = loadOnFirstUse(() => import("./PropertyTabs.js"), "PropertyTabs");

export const MapScreen = loadOnFirstUse(
  () => import("../screens/panels/MapScreen.js"),
  "MapScreen",
);
