import { useCallback, useState } from "react";

import { trackHeights } from "../../rules/panel/tracks.js";
import { TILE_GAP } from "../../styles/drawings.js";
import { TAP_TARGET } from "../../styles/layout.js";

// What a tile with a one-line label needs. Only a taller one has to report its height.
const USUAL_HEIGHT = 89;
const BORDERS = 2;

/**
 * `heightsIn(band)`, those of a band's tracks as text, so that they compare by value, stretched to what their text needs, and
 * `onMeasure(tile, height)` for a tile to report that. They then line up at any text size.
 */
export function useTrackHeights(bands) {
  const [measured, setMeasured] = useState({});
  const neededBy = ({ key, circuit }) =>
    Math.max(measured[key] ?? 0, circuit ? USUAL_HEIGHT : TAP_TARGET) + TILE_GAP;
  const heights = trackHeights(
    bands.flatMap(({ tiles }) => tiles),
    { neededBy, poleRow: USUAL_HEIGHT + TILE_GAP },
  );

  const onMeasure = useCallback(({ key, circuit }, bodyHeight) => {
    const height = Math.ceil(bodyHeight) + BORDERS;
    const isUsual = height <= (circuit ? USUAL_HEIGHT : TAP_TARGET);
    setMeasured((known) =>
      // In a browser a covered screen measures 0.
      bodyHeight === 0 || known[key] === height || (isUsual && !(key in known))
        ? known
        : { ...known, [key]: height },
    );
  }, []);
  return { heightsIn: ({ top, span }) => heights.slice(top, top + span).join(), onMeasure };
}
