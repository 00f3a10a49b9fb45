import { ScrollView, View } from "react-native";

import { useOpenDetail } from "../../context/DetailContext.js";
import { useLook } from "../../context/LookContext.js";
import { useTextScale } from "../../device/textSize";
import { IconButton } from "../Common/Buttons.js";
import { Words } from "../Common/Words.js";

/** The singled-out paths in words. `fixed` gives it three lines, so that a tap never resizes the map. */
export function MapCaption({ text, circuitId, fixed }) {
  const { sheet } = useLook();
  const openDetail = useOpenDetail();
  const height = 5 + 60 * useTextScale();
  return (
    <View style={[sheet.inline, fixed && [sheet.mapCaption, { height }]]}>
      <ScrollView
        key={text}
        tabIndex={0}
        style={sheet.mapCaptionScroll}
        contentContainerStyle={sheet.mapCaptionBody}
      >
        <Words testID="map-caption" kind="detail" tone={text ? "ink" : "quiet"}>
          {text ?? "Tap a breaker or a room."}
        </Words>
      </ScrollView>
      {circuitId && (
        <IconButton
          label="Open circuit"
          icon="chevron-right"
          onPress={() => openDetail("CircuitDetail", { circuitId })}
        />
      )}
    </View>
  );
}
