import { useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useSharedValue } from "react-native-reanimated";
import Svg, { G } from "react-native-svg";

import { useAppearance } from "../../context/AppearanceContext.js";
import { choiceAt, layOutMap } from "../../rules/map/layout.js";
import { fitted, moved, SPARE, zoomed } from "./camera.js";
import { MapDrawing } from "./MapDrawing.js";
import { useCamera } from "./useCamera.js";

const ON_WEB = Platform.OS === "web";
const TAP_SLOP = 10;

// Reanimated writes a phone's native `matrix` directly, and hands it to React once it settles.
// G accepts it from React only as `transform`, which is also the name that a browser needs.
const MovingGroup = Animated.createAnimatedComponent(function Group({ matrix, ...props }) {
  return <G transform={matrix} {...props} />;
});

function Canvas({ panel, view, choice, onChoose, ref }) {
  const { sheet } = useAppearance();
  const layout = useMemo(() => layOutMap(panel, view), [panel, view]);
  const { width, height } = layout;
  const frame = useMemo(() => ({ view, map: { width, height } }), [view, width, height]);
  const { camera, follow, settle, pictureStyle, groupProps } = useCamera(frame);

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) =>
      settle(zoomed(camera.get(), frame, factor, { x: view.width / 2, y: view.height / 2 })),
    fit: () => settle(fitted(frame)),
  }));

  // A browser gives the focal point within the page, and a phone within the view.
  const focalOrigin = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { x, y } = focalOrigin.get();
      follow(zoomed(camera.get(), frame, scaleChange, { x: focalX - x, y: focalY - y }));
    })
    .onEnd(() => settle(camera.get()));
  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      if (ON_WEB) focalOrigin.set({ x: absoluteX - x, y: absoluteY - y });
    })
    .onChange(({ changeX, changeY }) => {
      follow(moved(camera.get(), frame, changeX, changeY));
    })
    .onEnd(() => settle(camera.get()));
  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd((finger, tapped) => {
      const { x, y, zoom } = camera.get();
      if (tapped)
        onChoose(choiceAt(layout, { x: (finger.x - x) / zoom, y: (finger.y - y) / zoom }));
    });

  return (
    <GestureHandlerRootView style={sheet.overlay}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
        <View
          accessible
          role="img"
          aria-label={`Map of ${panel.name}. Text view lists the same paths.`}
          collapsable={false}
          style={sheet.mapViewport}
        >
          <Animated.View testID="map-picture" style={[sheet.mapPicture, pictureStyle]}>
            <Svg
              width={view.width * (1 + 2 * SPARE)}
              height={view.height * (1 + 2 * SPARE)}
              style={sheet.unshrunk}
              pointerEvents="none"
            >
              <MovingGroup testID="map-camera" animatedProps={groupProps}>
                <MapDrawing layout={layout} choice={choice} />
              </MovingGroup>
            </Svg>
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

/** The map, filling the room that it is given. `ref` gets `zoomBy(factor)` and `fit()`. */
export function MapCanvas(props) {
  const { sheet } = useAppearance();
  const viewport = useRef(null);
  const [view, setView] = useState(null);

  // In a browser a covered screen measures 0, and rounds otherwise. Neither must undo the user's zoom.
  const resize = ({ width, height }) =>
    setView((known) => {
      const isSame = known && Math.abs(known.width - width) + Math.abs(known.height - height) < 2;
      return height === 0 || isSame ? known : { width, height };
    });
  // Measured before the first frame, so that this frame already has the map.
  useLayoutEffect(() => resize(viewport.current.getBoundingClientRect()), []);

  return (
    <View
      ref={viewport}
      testID="map-viewport"
      style={sheet.mapRoom}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
    >
      {view && <Canvas {...props} view={view} />}
    </View>
  );
}
