// A camera is `{ x, y, zoom }`: where the map's top left corner is in the viewport, and its scale.
// A frame is `{ view, map }`, the sizes of both. Gestures call these on the UI thread.

const MOST_ZOOM = 4;

function fittingZoom({ view, map }) {
  "worklet";
  return Math.min(view.width / map.width, view.height / map.height, 1);
}

/** Centres a map that fits, and lets no edge of a larger one come into the viewport. */
function keptInView(offset, viewSize, mapSize) {
  "worklet";
  const spare = viewSize - mapSize;
  return spare >= 0 ? spare / 2 : Math.min(Math.max(offset, spare), 0);
}

export function moved({ x, y, zoom }, { view, map }, across, down) {
  "worklet";
  return {
    x: keptInView(x + across, view.width, map.width * zoom),
    y: keptInView(y + down, view.height, map.height * zoom),
    zoom,
  };
}

/** Zooms by `factor`, leaving what is under `focus` where it is. */
export function zoomed(camera, frame, factor, focus) {
  "worklet";
  const zoom = Math.min(Math.max(camera.zoom * factor, fittingZoom(frame)), MOST_ZOOM);
  const shrink = 1 - zoom / camera.zoom;
  const [across, down] = [(focus.x - camera.x) * shrink, (focus.y - camera.y) * shrink];
  return moved({ x: camera.x, y: camera.y, zoom }, frame, across, down);
}

const fromTheTop = (frame, zoom) => moved({ x: 0, y: 0, zoom }, frame, 0, 0);

export const fitted = (frame) => fromTheTop(frame, fittingZoom(frame));

/** The map's full width, from the top. */
export const opening = (frame) =>
  fromTheTop(frame, Math.min(frame.view.width / frame.map.width, 1));

/** The share of the viewport that is drawn beyond each of its edges. */
export const SPARE = 0.25;

/** How to move the picture that was `drawn` for one camera, about its middle, so that it shows `camera`'s view. */
export function shiftOf(drawn, camera, { view }) {
  "worklet";
  const scale = camera.zoom / drawn.zoom;
  const x = camera.x - scale * drawn.x + ((scale - 1) * view.width) / 2;
  const y = camera.y - scale * drawn.y + ((scale - 1) * view.height) / 2;
  const reach = scale * (0.5 + SPARE) - 0.5;
  return {
    x,
    y,
    scale,
    fillsView: Math.abs(x) <= reach * view.width && Math.abs(y) <= reach * view.height,
  };
}
