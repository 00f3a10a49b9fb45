import { createContext, useCallback, useContext, useState } from "react";

import { trackHeights } from "../../rules/panel/tracks.js";
import { TILE_GAP } from "../../styles/drawings.js";
import { TAP_TARGET } from "../../styles/layout.js";

// What a tile with a one-line label needs. Only a taller one has to report its height.
const USUAL_HEIGHT = 89;
const BORDERS = 2;

const HeightsContext = createContext(null);

/** `{ heights, onMeasure }`: those of the tracks, and `onMeasure(tile, height)` for a tile to report its text's. */
export const useTrackHeights = () => useContext(HeightsContext);

/** Stretches the tracks of these bands to what their text needs, so that they line up at any text size. */
export function TrackHeights({ bands, children }) {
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
  return <HeightsContext value={{ heights, onMeasure }}>{children}</HeightsContext>;
}
