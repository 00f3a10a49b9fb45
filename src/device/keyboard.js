import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

const EVENTS = ["keyboardDidShow", "keyboardDidHide"];

function subscribe(refresh) {
  const listeners = EVENTS.map((event) => Keyboard.addListener(event, refresh));
  return () => listeners.forEach((listener) => listener.remove());
}

/** The keyboard covers the window without changing its size. */
export const useKeyboardHeight = () =>
  useSyncExternalStore(subscribe, () => Keyboard.metrics()?.height ?? 0);
