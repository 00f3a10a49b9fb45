import { useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { G } from "react-native-svg";

import { useAppearance } from "../../context/AppearanceContext.js";
import { choiceAt, layOutMap } from "../../rules/map/layout.js";
import { fitted, SPARE, zoomed } from "./camera.js";
import { MapDrawing } from "./MapDrawing.js";
import { MapGestures } from "./MapGestures.js";
import { useCamera } from "./useCamera.js";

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

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of ${panel.name}. Text view lists the same paths.`}
      style={[sheet.overlay, sheet.mapViewport]}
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
      <MapGestures
        {...{ frame, camera, follow, settle }}
        onTap={(point) => onChoose(choiceAt(layout, point))}
      />
    </View>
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
