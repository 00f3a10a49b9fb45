import { AccessibilityInfo } from "react-native";

export const announce = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

export const moveFocusTo = (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus");
