import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { legInDrawnRow, rowsUnder, tracksOfRow } from "../../rules/panel/numbering.js";
import { BodyText } from "../Common/Texts.js";
import { BreakerTile } from "./BreakerTile.js";

/** Some rows of the panel: its left side, the busbar's legs and its right side. */
export function PanelBand({ panel, band, sizing: { heightOf, onMeasure }, onPress }) {
  const { sheet } = useAppearance();
  const side = (left) => (
    <View style={sheet.bandSide}>
      {band.tiles
        .filter((tile) => tile.left === left)
        .map((tile) => (
          <BreakerTile
            key={tile.key}
            tile={tile}
            height={heightOf(tile)}
            onMeasure={onMeasure}
            onPress={onPress}
          />
        ))}
    </View>
  );

  return (
    <View style={sheet.band}>
      {side(true)}
      <View style={sheet.busbar}>
        {rowsUnder(band).map((row) => (
          <View
            key={row}
            testID="leg-mark"
            style={[sheet.leg, { height: heightOf(tracksOfRow(row)) }]}
          >
            <BodyText kind="tag" tone="brand">
              {legInDrawnRow(panel, row)}
            </BodyText>
          </View>
        ))}
      </View>
      {side(false)}
    </View>
  );
}
