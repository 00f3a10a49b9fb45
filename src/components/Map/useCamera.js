import { useCallback, useEffect } from "react";
import { Platform } from "react-native";
import { useAnimatedProps, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { opening, shiftOf, SPARE } from "./camera.js";

const ON_WEB = Platform.OS === "web";

/**
 * Android draws an Svg into one bitmap on the CPU, again for each change inside it. So during a gesture
 * `follow(camera)` only shifts that picture, until its edge would show, and `settle(camera)` redraws it.
 */
export function useCamera(frame) {
  const camera = useSharedValue(opening(frame));
  const drawn = useSharedValue(opening(frame));

  const settle = useCallback(
    (to) => {
      "worklet";
      camera.set(to);
      drawn.set(to);
    },
    [camera, drawn],
  );
  const follow = (to) => {
    "worklet";
    if (shiftOf(drawn.get(), to, frame).fillsView) camera.set(to);
    else settle(to);
  };

  useEffect(() => settle(opening(frame)), [settle, frame]);

  const pictureStyle = useAnimatedStyle(() => {
    const { x, y, scale } = shiftOf(drawn.get(), camera.get(), frame);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const groupProps = useAnimatedProps(() => {
    const { x, y, zoom } = drawn.get();
    const matrix = [zoom, 0, 0, zoom, x + SPARE * frame.view.width, y + SPARE * frame.view.height];
    return ON_WEB ? { transform: matrix } : { matrix };
  });

  return { camera, follow, settle, pictureStyle, groupProps };
}
