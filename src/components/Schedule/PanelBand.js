import { memo } from "react";
import { Text, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { legInDrawnRow, rowsUnder, tracksOfRow } from "../../rules/panel/numbering.js";
import { heightOver } from "../../rules/panel/tracks.js";
import { TILE_GAP } from "../../styles/drawings.js";
import { BreakerTile } from "./BreakerTile.js";

/** Some rows of the panel: its left side, the busbar's legs and its right side. `heights` are its own tracks', joined. */
export const PanelBand = memo(function PanelBand({ panel, band, heights, onMeasure, onPress }) {
  const tracks = heights.split(",");
  const heightOf = ({ top, span }) => heightOver(tracks, { top: top - band.top, span }) - TILE_GAP;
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
            <Text style={[sheet.tag, sheet.brandText]}>{legInDrawnRow(panel, row)}</Text>
          </View>
        ))}
      </View>
      {side(false)}
    </View>
  );
});
