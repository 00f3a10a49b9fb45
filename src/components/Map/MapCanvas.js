import { useEffect, useImperativeHandle, useMemo } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg, { G } from "react-native-svg";

import { useAppearance } from "../../context/AppearanceContext.js";
import { choiceAt, layOutMap } from "../../rules/map/layout.js";
import { fitted, moved, opening, zoomed } from "./camera.js";
import { MapDrawing } from "./MapDrawing.js";

const ON_WEB = Platform.OS === "web";
const TAP_SLOP = 10;

// Reanimated writes a phone's native `matrix` directly, and hands it to React once it settles.
// G accepts it from React only as `transform`, which is also the name that a browser needs.
const MovingGroup = Animated.createAnimatedComponent(function Group({ matrix, ...props }) {
  return <G transform={matrix} {...props} />;
});

/**
 * The map in a viewport of size `view`. The Svg keeps that size, since Android draws it into one
 * bitmap, and a group moves inside it. `ref` gets `zoomBy(factor)` and `fit()`.
 */
export function MapCanvas({ panel, view, choice, onChoose, ref }) {
  const { sheet } = useAppearance();
  const layout = useMemo(() => layOutMap(panel, view), [panel, view]);
  const { width, height } = layout;
  const frame = useMemo(() => ({ view, map: { width, height } }), [view, width, height]);
  const camera = useSharedValue(opening(frame));

  useEffect(() => camera.set(opening(frame)), [camera, frame]);

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) =>
      camera.set(zoomed(camera.get(), frame, factor, { x: view.width / 2, y: view.height / 2 })),
    fit: () => camera.set(fitted(frame)),
  }));

  // A browser gives the focal point within the page, and a phone within the view.
  const focalOrigin = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const { x, y } = focalOrigin.get();
    camera.set(zoomed(camera.get(), frame, scaleChange, { x: focalX - x, y: focalY - y }));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      if (ON_WEB) focalOrigin.set({ x: absoluteX - x, y: absoluteY - y });
    })
    .onChange(({ changeX, changeY }) => {
      camera.set(moved(camera.get(), frame, changeX, changeY));
    });
  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd((finger, tapped) => {
      const { x, y, zoom } = camera.get();
      if (tapped)
        onChoose(choiceAt(layout, { x: (finger.x - x) / zoom, y: (finger.y - y) / zoom }));
    });

  const placement = useAnimatedProps(() => {
    const { x, y, zoom } = camera.get();
    const matrix = [zoom, 0, 0, zoom, x, y];
    return ON_WEB ? { transform: matrix } : { matrix };
  });

  return (
    <GestureHandlerRootView style={sheet.overlay}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
        <View
          accessible
          role="img"
          aria-label={`Map of ${panel.name}. Text view lists the same paths.`}
          collapsable={false}
          style={sheet.fill}
        >
          <Svg width={view.width} height={view.height} pointerEvents="none">
            <MovingGroup testID="map-camera" animatedProps={placement}>
              <MapDrawing layout={layout} choice={choice} />
            </MovingGroup>
          </Svg>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
