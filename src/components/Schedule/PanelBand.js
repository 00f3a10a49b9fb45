import { memo } from "react";
import { Text, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import {
  legInDrawnRow,
  rowsUnder,
  TRACKS_PER_ROW,
  tracksOfRow,
} from "../../rules/panel/numbering.js";
import { heightOver } from "../../rules/panel/tracks.js";
import { TILE_GAP } from "../../styles/drawings.js";
import { BreakerTile } from "./BreakerTile.js";
import { useTrackHeights } from "./TrackHeights.js";

/** `heights` are those of its own tracks, as text so that they compare by value. Without them it is one plain row. */
const Band = memo(function Band({ panel, band, heights, onMeasure, onPress }) {
  const heightOf = ({ top, span }) =>
    heights && heightOver(heights.split(","), { top: top - band.top, span }) - TILE_GAP;
  const { sheet } = useAppearance();
  const tilesOn = (left) =>
    band.tiles
      .filter((tile) => tile.left === left)
      .map((tile) => (
        <BreakerTile
          key={tile.key}
          tile={tile}
          height={heightOf(tile)}
          onMeasure={onMeasure}
          onPress={onPress}
        />
      ));
  const legs = rowsUnder(band).map((row) => (
    <View
      key={row}
      testID="leg-mark"
      style={[sheet.leg, heights && { height: heightOf(tracksOfRow(row)) }]}
    >
      <Text style={[sheet.tag, sheet.brandText]}>{legInDrawnRow(panel, row)}</Text>
    </View>
  ));
  const column = (style, parts) => (heights ? <View style={style}>{parts}</View> : parts);

  return (
    <View style={sheet.band}>
      {column(sheet.bandSide, tilesOn(true))}
      {column(sheet.busbar, legs)}
      {column(sheet.bandSide, tilesOn(false))}
    </View>
  );
});

/** Some rows of the panel: its left side, the busbar's legs and its right side. */
export function PanelBand({ band, ...props }) {
  const { heights, onMeasure } = useTrackHeights();
  // Two whole slots side by side line up by themselves.
  const isPlain = band.span === TRACKS_PER_ROW && band.tiles.length === 2;
  const own = isPlain ? null : heights.slice(band.top, band.top + band.span).join();
  return <Band {...props} band={band} heights={own} onMeasure={onMeasure} />;
}
