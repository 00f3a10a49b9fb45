// react-native-web's announceForAccessibility does nothing, so the page gets a live region.
const region = Object.assign(document.createElement("div"), { role: "status", ariaLive: "polite" });
region.style.cssText =
  "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

export const announce = (message) => region.replaceChildren(message);

export function moveFocusTo(element) {
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

// A browser reads an alert by its role.
export const useSpokenAlert = () => {};
