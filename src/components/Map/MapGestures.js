import { useDeferredValue } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { useAppearance } from "../../context/AppearanceContext.js";
import { moved, zoomed } from "./camera.js";

const ON_WEB = Platform.OS === "web";
const TAP_SLOP = 10;

function GestureLayer({ frame, camera, follow, settle, onTap }) {
  const { sheet } = useAppearance();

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
      if (tapped) onTap({ x: (finger.x - x) / zoom, y: (finger.y - y) / zoom });
    });

  return (
    <GestureHandlerRootView style={sheet.overlay}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
        <View collapsable={false} style={sheet.fill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

/** A clear layer over the map that moves useCamera's camera. `onTap` gets a point of the map. */
export function MapGestures(props) {
  // Setting gestures up is slow, and no finger comes before the first frame.
  return useDeferredValue(true, false) && <GestureLayer {...props} />;
}
