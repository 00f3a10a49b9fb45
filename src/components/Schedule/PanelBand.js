import { useState } from "react";
import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { sortBy, sumOf } from "../../rules/collections.js";
import { legOf } from "../../rules/panel/slots.js";
import { TILE_GAP } from "../../styles/drawings.js";
import { TAP_TARGET } from "../../styles/layout.js";
import { BodyText } from "../Common/Texts.js";
import { BreakerTile } from "./BreakerTile.js";

// What a tile with a one-line label needs, used until it has been measured.
const USUAL_HEIGHT = 89;
const BORDERS = 2;

/** Stretches the band's tracks until each tile has the height that it needs, small tiles first. */
function trackHeights(band, measured) {
  const heights = Array(band.span).fill(0);
  for (const { key, top, span, circuit } of sortBy(band.tiles, (tile) => tile.span)) {
    const start = top - band.top;
    const needed = Math.max(measured[key] ?? 0, circuit ? USUAL_HEIGHT : TAP_TARGET) + TILE_GAP;
    const short = needed - sumOf(heights.slice(start, start + span), Number);
    for (let track = start; short > 0 && track < start + span; track += 1)
      heights[track] += short / span;
  }
  return heights;
}

/** For one breaker on each side, which flexbox lines up by itself. */
const stretched = (sheet) => ({
  tile: () => ({ style: sheet.stretchedTile }),
  leg: () => sheet.fill,
});

function useMeasured(band) {
  const [measured, setMeasured] = useState({});
  const heights = trackHeights(band, measured);
  const heightOf = ({ top, span }) =>
    sumOf(heights.slice(top - band.top, top - band.top + span), Number) - TILE_GAP;

  const measure = (key) => (event) => {
    const height = Math.ceil(event.nativeEvent.layout.height) + BORDERS;
    // Most tiles fit the usual height, and cause no second drawing.
    if (height > USUAL_HEIGHT || key in measured)
      setMeasured((known) => ({ ...known, [key]: height }));
  };
  return {
    tile: (tile) => ({ style: { minHeight: heightOf(tile) }, onLayout: measure(tile.key) }),
    leg: (top) => ({ height: heightOf({ top, span: 2 }) }),
  };
}

/** Some rows of the panel: odd slots, the busbar's legs, even slots. They line up at any text size. */
export function PanelBand({ panel, band, onPress }) {
  const { sheet } = useAppearance();
  const measured = useMeasured(band);
  const sizing = band.tiles.length === 2 ? stretched(sheet) : measured;

  const side = (left) => (
    <View style={sheet.bandSide}>
      {band.tiles
        .filter((tile) => tile.left === left)
        .map((tile) => (
          <BreakerTile key={tile.key} tile={tile} onPress={onPress} {...sizing.tile(tile)} />
        ))}
    </View>
  );
  const rowTops = Array.from({ length: band.span / 2 }, (_, row) => band.top + 2 * row);

  return (
    <View style={sheet.band}>
      {side(true)}
      <View style={sheet.busbar}>
        {rowTops.map((top) => (
          <View key={top} style={[sheet.leg, sizing.leg(top)]}>
            <BodyText kind="tag" tone="brand">
              {legOf(panel, top + 1)}
            </BodyText>
          </View>
        ))}
      </View>
      {side(false)}
    </View>
  );
}
