import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

export const announce = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

export const moveFocusTo = (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus");

/** For text in an element with the role "alert" or "status", which phones do not read by themselves. */
export const useSpokenAlert = (message) =>
  useEffect(() => void (message && announce(message)), [message]);
