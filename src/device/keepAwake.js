import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Keeps the screen on until the returned function is called. A system that refuses just dims it. */
export function keepScreenAwake(tag) {
  const activated = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
