import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Text } from "react-native-svg";

import { SPARE } from "../../src/components/Map/camera.js";
import { startProperty } from "../support/records.js";
import { find, findText, launchWith, settle, tap, type } from "./support/phone.js";

async function openProperty(device) {
  await launchWith(async (db) => {
    const home = await startProperty(db);
    const circuitId = await home.circuit(await home.panel(), 1, { label: "Counters" });
    await home.fixture("Toaster", "Kitchen", { circuitId, watts: 1200 });
    const important = { circuitId, watts: 600, important: true };
    await home.observe(circuitId, await home.fixture("Fridge", "Kitchen", important), "lost_power");
  }, device);
  await tap(/^Maple Street/);
}

async function openMap() {
  await tap(/^Main/);
  await tap(/^Map/);
}

test("the map places its native group, answers a tap and turns into text", async () => {
  await openProperty();
  await openMap();
  const layout = { width: 390, height: 600 };
  fireEvent(await screen.findByTestId("map-viewport"), "layout", { nativeEvent: { layout } });
  await settle();

  const room = screen.UNSAFE_getAllByType(Text).find(({ props }) => props.children === "Kitchen");
  const [zoom, , , , left, top] = screen.getByTestId("map-camera").props.matrix;
  expect(zoom).toBe(1);
  const finger = {
    x: left - SPARE * layout.width + room.props.x,
    y: top - SPARE * layout.height + room.props.y,
  };
  await act(async () => fireGestureHandler(getByGestureTestId("map-tap"), [finger]));
  expect(await findText("Kitchen ← observed: slot 1")).toBeOnTheScreen();

  await tap("Text view");
  expect(await findText("Slot 1, Counters, 20 A → Kitchen: observed")).toBeOnTheScreen();
});

test("in landscape no scrolling page lies above the map, and its caption is beside it", async () => {
  await openProperty({ width: 640, height: 360 });
  await openMap();
  const above = [];
  for (let node = await screen.findByTestId("map-viewport"); node; node = node.parent)
    above.push(node.type);
  expect(above).not.toContain("RCTScrollView");
  expect(screen.getByTestId("map-caption")).toBeVisible();
});

test("with doubled text the map opens as text", async () => {
  await openProperty({ fontScale: 2 });
  await openMap();
  expect(await findText(/^Slot 1, Counters/)).toBeOnTheScreen();
});

test("the audit leads to an outage trace", async () => {
  await openProperty();
  await tap("Audit", "tab");
  expect(await findText("1800 W · 15.0 A · 75.0%")).toBeOnTheScreen();
  await tap("Outage trace");
  await tap(/^Main 1/, "checkbox");
  await tap("Trace 1 circuit");
  await find("heading", "Important fixtures");
  const fixtures = screen.getAllByText(/^(Toaster|Fridge)$/);
  expect(fixtures.map(({ props }) => props.children)).toEqual(["Fridge", "Toaster"]);
});

test("turning a tablet keeps the search and puts its result beside it", async () => {
  await openProperty({ width: 600 });
  await tap("Search", "tab");
  await type("Search this property", "toast");
  await tap(/^1 · Counters/);
  await act(async () => Dimensions.set({ window: { ...Dimensions.get("window"), width: 960 } }));
  expect(await find("heading", "Counters")).toBeOnTheScreen();
  expect(screen.getByLabelText("Search this property")).toHaveDisplayValue("toast");
});
