import { ScrollView, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useTextScale } from "../../device/textSize";
import { SquareButton } from "../Common/Buttons.js";
import { BodyText } from "../Common/Texts.js";

/** The singled-out paths in words. `fixed` gives it three lines, so that a tap never resizes the map. */
export function MapCaption({ text, circuitId, subPanel, fixed }) {
  const { sheet } = useAppearance();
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
        <BodyText testID="map-caption" kind="detail" tone={text ? "ink" : "quiet"}>
          {text ?? "Tap a breaker or a room."}
        </BodyText>
      </ScrollView>
      {circuitId && (
        <SquareButton
          label="Open circuit"
          icon="chevron-right"
          onPress={() => openDetail("CircuitDetail", { circuitId })}
        />
      )}
      {subPanel && (
        <SquareButton
          label={`Open the map of ${subPanel.name}`}
          icon="chevron-right"
          onPress={() => openDetail("Map", { panelId: subPanel.id })}
        />
      )}
    </View>
  );
}
