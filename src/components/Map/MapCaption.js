import { ScrollView, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useOpenDetail } from "../../context/DetailContext.js";
import { useTextScale } from "../../device/textSize";
import { SquareButton } from "../Common/Buttons.js";
import { BodyText } from "../Common/Texts.js";

/**
 * The singled-out paths in words, in a room of its own, so that a tap never resizes the map: three
 * lines, or with `fills` all that is left. `children` follow the prompt while nothing is chosen.
 */
export function MapCaption({ text, circuitId, subPanel, fills, children }) {
  const { sheet } = useAppearance();
  const openDetail = useOpenDetail();
  const height = 5 + 60 * useTextScale();
  return (
    <View style={[sheet.inline, sheet.mapCaption, fills ? sheet.fill : { height }]}>
      <ScrollView
        key={text}
        tabIndex={0}
        style={sheet.mapCaptionScroll}
        contentContainerStyle={sheet.mapCaptionBody}
      >
        <BodyText testID="map-caption" kind="detail" tone={text ? "ink" : "quiet"}>
          {text ?? "Tap a breaker or a room."}
        </BodyText>
        {!text && children}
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
