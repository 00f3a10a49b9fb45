import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Dimensions, Platform } from "react-native";

import App from "../../../App.js";
import { openMemoryConnection } from "../../../scripts/support/memoryConnection.js";
import { saveSetting } from "../../../src/services/settings.js";
import { openTestDatabase } from "../../support/records.js";
import { collectGarbage, disk, endProcess } from "./sqliteModule.js";

const PATIENCE = { timeout: 30_000 };

export const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);

export const findText = (text) => screen.findByText(text, {}, PATIENCE);

/** Lets queued writes and what follows them finish. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));

export async function tap(name, role = "button") {
  await userEvent.press(await find(role, name));
  await settle();
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

/** Chooses through the native picker's own event: on iOS its wheel in the dialog, on Android in place. */
export async function choose(label, option) {
  if (Platform.OS === "ios") await tap(label);
  const picker = screen.UNSAFE_root.find(
    (node) =>
      typeof node.type === "string" && node.props.accessibilityLabel === label && node.props.items,
  );
  const index = picker.props.items.findIndex((item) => item.label === option);
  const nativeEvent = {
    position: index,
    newIndex: index,
    newValue: picker.props.items[index].value,
  };
  await act(async () => (picker.props.onSelect ?? picker.props.onChange)({ nativeEvent }));
  if (Platform.OS === "ios") await tap("Choose");
}

/** Nothing is laid out under Jest, so lists stop at their first rows until they are given a size. */
export function layOutLists() {
  for (const list of screen.UNSAFE_root.findAllByType("RCTScrollView")) {
    fireEvent(list, "layout", { nativeEvent: { layout: { width: 390, height: 844 } } });
    fireEvent(list, "contentSizeChange", 390, 844);
  }
}

export async function launchOn(bytes, { width = 390, height = 844, fontScale = 1 } = {}) {
  const size = { width, height, scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
  endProcess();
  delete globalThis.breakerMapperStart;
  disk.sqlite = (await openMemoryConnection(bytes)).sqlite;
  render(<App />);
  await settle();
}

export const launchFresh = () => launchOn(undefined);

/** Starts past the first run, on records that `fill(db, connection)` makes through the services. */
export async function launchWith(fill, device) {
  const { db, connection } = await openTestDatabase();
  await saveSetting(db, "safetyAcknowledgedAt", 1);
  await saveSetting(db, "setupSeenAt", 1);
  const made = await fill(db, connection);
  await launchOn(connection.sqlite.export(), device);
  return made;
}

/** Ends the app and starts it again on what it had stored. */
export async function relaunch() {
  screen.unmount();
  await launchOn(disk.sqlite.export());
}

/** What Android does on a change of font size or language: a new tree in the same runtime. */
export async function remount() {
  screen.unmount();
  render(<App />);
  await settle();
  collectGarbage();
}

/** Sends what the system does as the keyboard comes up to `height`, or with 0 goes. The window keeps its size. */
export async function moveKeyboard(height) {
  const endCoordinates = { height, screenX: 0, screenY: Dimensions.get("window").height - height };
  const moments = Platform.OS === "ios" ? ["Will", "Did"] : ["Did"];
  for (const moment of moments) {
    const event = `keyboard${moment}${height > 0 ? "Show" : "Hide"}`;
    await act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
  }
}

/** Returns a function that presses Android's back button. The latest listener that takes it keeps it from the others. */
export function watchBackButton() {
  const listeners = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return async () => {
    await act(async () => listeners.some((listener) => listener()));
    await settle();
  };
}
