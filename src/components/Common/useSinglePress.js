import { NavigationContext } from "@react-navigation/native";
import { useContext, useRef } from "react";

const DOUBLE_TAP_MS = 350;
const THUMB_SLIP = 30;
// What a slow press brings on screen gets this long to be seen.
const GLANCE_MS = 200;

let lastTap = null;

function tapOf(event, control) {
  const { pageX, pageY, timestamp, timeStamp } = event?.nativeEvent ?? {};
  // Keyboards and screen readers press without a position.
  return pageX || pageY ? { control, x: pageX, y: pageY, at: timestamp ?? timeStamp } : null;
}

/** Judged by the events' own times, since a busy thread handles the second tap late. */
function repeatsLastTap({ control, x, y, at }) {
  if (!lastTap) return false;
  const isNear =
    control === lastTap.control || Math.hypot(x - lastTap.x, y - lastTap.y) < THUMB_SLIP;
  return (
    isNear && (at - lastTap.at < DOUBLE_TAP_MS || performance.now() - lastTap.endedAt < GLANCE_MS)
  );
}

// The controls whose work has not ended, each with the screen that it holds up, if it is exclusive.
const working = new Map();

/**
 * The app's one guard against doing a thing twice. The handler that it returns ignores:
 * - the second tap of a double tap, whatever lies under the thumb by then, unless it `repeats`;
 * - a press while the promise of its last one is pending;
 * - if it is `exclusive`, a press while that of another exclusive control on its screen is.
 */
export function useSinglePress(onPress, { exclusive, repeats } = {}) {
  const screen = useContext(NavigationContext) ?? "dialog";
  const control = useRef();

  return async (event) => {
    const tap = tapOf(event, control);
    if (tap && !repeats && repeatsLastTap(tap)) return;
    if (working.has(control) || (exclusive && [...working.values()].includes(screen))) return;
    lastTap = tap;

    const work = onPress();
    if (!work?.then) return;
    working.set(control, exclusive && screen);
    try {
      await work;
    } finally {
      working.delete(control);
      if (tap) tap.endedAt = performance.now();
    }
  };
}
