import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Modal, Platform, StyleSheet } from "react-native";

import { FONTS } from "../../src/styles/typography.js";
import { smallHome } from "../support/smallHome.js";
import { find, launchWith, moveKeyboard, tap, type, watchBackButton } from "./support/phone.js";

const hosts = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);

async function addCircuit() {
  await launchWith(smallHome());
  for (const name of [/^Maple Street/, /^Main/, "Add circuit"]) await tap(name);
}

beforeEach(() => jest.clearAllMocks());

test("one dialog follows another without a native modal, with its input focused and the page hidden", async () => {
  const pressBack = watchBackButton();
  await launchWith(smallHome());
  await tap(/^Options for/);
  await tap("Rename property");
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByLabelText("Property name").props.autoFocus).toBe(true);
  expect(screen.queryByRole("button", { name: "Add property" })).toBeNull();

  await pressBack();
  expect(screen.queryByLabelText("Property name")).toBeNull();
  expect(await find("button", "Add property")).toBeOnTheScreen();
});

test("a rightward drag away from the edge does not mean Back, on any screen", async () => {
  await addCircuit();
  const screens = hosts("RNSScreen");
  expect(screens.length).toBeGreaterThan(3);
  const swipes = screens
    .filter(({ props }) => props.screenId)
    .map(({ props }) => props.fullScreenSwipeEnabled);
  expect(new Set(swipes)).toEqual(new Set(["false"]));
});

test("notes grow with the page, which can then scroll them clear of the keyboard", async () => {
  await addCircuit();
  expect(screen.getByLabelText("Notes (optional)").props).toMatchObject({
    multiline: true,
    scrollEnabled: false,
  });
});

test("a refusal is spoken", async () => {
  await addCircuit();
  await type("Start slot", "9");
  await tap("Save");
  const spoken = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([text]) => text,
  );
  expect(spoken).toEqual([
    expect.stringMatching(/^Slot 9 overlaps/),
    "Not saved. See the note under the field.",
  ]);
});

test("a picker has the app’s font, which Android takes only from each item", async () => {
  await addCircuit();
  if (Platform.OS === "ios") await tap("Poles");
  const { props } = screen.UNSAFE_root.find(
    (node) =>
      typeof node.type === "string" &&
      node.props.accessibilityLabel === "Poles" &&
      node.props.items,
  );
  const styles =
    Platform.OS === "ios"
      ? [StyleSheet.flatten(props.style)]
      : props.items.map(({ style }) => style);
  for (const style of styles) expect(style.fontFamily).toBe(FONTS.regular);
});

test("the search box stays above a keyboard that takes the header’s room", async () => {
  await launchWith(smallHome(), { width: 360, height: 640 });
  await tap(/^Maple Street/);
  await tap("Search", "tab");
  const box = screen.getByLabelText("Search this property");
  await moveKeyboard(280);
  expect(screen.getByLabelText("Search this property")).toBe(box);
  await moveKeyboard(0);
});
