import { fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo } from "react-native";

import { smallHome } from "../support/smallHome.js";
import {
  find,
  findText,
  launchWith,
  layOutLists,
  moveKeyboard,
  relaunch,
  settle,
  tap,
  type,
  watchBackButton,
} from "./support/phone.js";

async function switchNineOff(device) {
  await launchWith(smallHome(), device);
  await tap(/^Maple Street/);
  await tap("Start walkdown");
  await tap("Start with 9");
  await tap("I switched 9 off");
}

async function record(result, button) {
  await tap(/Toaster/, "checkbox");
  await tap("Continue (1)");
  await tap(result, "radio");
  await tap(button);
}

beforeEach(() => jest.clearAllMocks());

test("a save ticks, is announced, and keeps a conflict; the screen stays awake meanwhile", async () => {
  await switchNineOff();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  await record("Lost power", "Save and next");
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    "Saved. Lost power: Toaster (Kitchen).",
    { queue: true },
  );

  await record("Still on", "Done");
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await tap("It is back on");
  expect(await findText("Results disagree for Toaster")).toBeOnTheScreen();
  layOutLists();
  await findText("Lost power: Toaster");
  expect(screen.getAllByTestId("observation")).toHaveLength(2);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("the second tap of a double tap is ignored, by the touches’ own place and time", async () => {
  await switchNineOff();
  const touch = async (name, pageY, timestamp) => {
    fireEvent.press(await find("checkbox", name), { nativeEvent: { pageX: 90, pageY, timestamp } });
    await settle();
  };
  await touch(/Toaster/, 300, 5000);
  await touch(/Toaster/, 305, 5140);
  await touch(/Lamp/, 364, 5200);
  expect(await find("button", "Continue (2)")).toBeOnTheScreen();
});

test("a killed app says which breaker may be off, and resumes with the same ticks", async () => {
  await switchNineOff();
  await tap(/Lamp/, "checkbox");
  await relaunch();
  await tap(/Breaker 9 may still be off/);
  expect(await find("checkbox", /Lamp/)).toBeChecked();
  expect(screen.getByText("Breaker 9 should be OFF")).toBeOnTheScreen();
});

test("the system's back button goes back a step, then reminds before it leaves", async () => {
  const pressBack = watchBackButton();
  await switchNineOff();
  await tap(/Toaster/, "checkbox");
  await tap("Continue (1)");

  await pressBack();
  expect(await findText("What did you check?")).toBeOnTheScreen();
  await pressBack();
  expect(await findText("Switch 9 back on")).toBeOnTheScreen();
});

test("with doubled text the schedule is one column that still names each leg", async () => {
  await launchWith(smallHome(), { width: 320, fontScale: 2 });
  await tap(/^Maple Street/);
  await tap(/^Main/);
  layOutLists();
  expect(await find("button", /^Breaker 9,/)).toHaveTextContent(/L1 · 20 A · 120 V/);
});

test("on a small phone the keyboard leaves room for step 3’s note, and Save stays above it", async () => {
  await switchNineOff({ width: 360, height: 640 });
  await tap(/Toaster/, "checkbox");
  await tap("Continue (1)");
  const note = screen.getByLabelText("Note (optional)");
  await moveKeyboard(280);
  expect(screen.queryByText("What did you see?")).toBeNull();
  expect(screen.queryByText("Breaker 9 should be OFF")).toBeNull();
  expect(screen.getByLabelText("Note (optional)")).toBe(note);
  expect(screen.getByRole("button", { name: "Save and next" })).toBeVisible();
  await moveKeyboard(0);
  expect(screen.getByText("Breaker 9 should be OFF")).toBeVisible();
});

test("a walkdown that never began leaves nothing to resume", async () => {
  await launchWith(smallHome(), { width: 1024 });
  await tap(/^Maple Street/);
  await tap("Start walkdown");
  await findText("Which breaker?");
  await relaunch();
  await find("button", /^Maple Street/);
  expect(screen.queryByText(/Resume/)).toBeNull();
});

test("a search for one breaker survives a kill, and ends on the fixture’s answer", async () => {
  await launchWith(smallHome());
  await tap(/^Maple Street/);
  await tap("Search", "tab");
  await type("Search this property", "kettle");
  await tap("Find its breaker");
  await tap("It has power");
  await findText("Switch 11 off");
  await relaunch();
  await tap(/Breaker 11 may still be off.*Resume the search/);
  await tap("Lost power");
  await tap("It is back on");
  expect(await screen.findByTestId("answer")).toHaveTextContent(/Breaker 11.*Confirmed/);
});
