import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useTextScale } from "../../device/textSize";
import { panelTitle } from "../../rules/panel/circuitText.js";
import { panelTiles } from "../../rules/panel/grid.js";
import { heightOver, trackHeights } from "../../rules/panel/tracks.js";
import { BodyText } from "../Common/Texts.js";

const MARKS = {
  switchOff: { word: "OFF", ground: "filled", tone: "onFill" },
  leaveOff: { word: "stays off", ground: "brandGround", tone: "brand" },
  switchOn: { word: "ON", ground: "goodGround", tone: "good" },
};

const LINE = 20;
const GAP = 2;

/** A small panel as it hangs, with `marks`, a Map of circuits to keys of MARKS. The words beside it say the same. */
export function PanelSketch({ panel, marks }) {
  const { sheet } = useAppearance();
  const line = LINE * useTextScale();
  const tiles = panelTiles(panel);
  const heights = trackHeights(tiles, { neededBy: () => line + GAP, poleRow: line + GAP });

  const column = (left) => (
    <View style={sheet.sketchColumn}>
      {tiles
        .filter((tile) => tile.left === left)
        .map((tile) => {
          const { word, ground, tone = "quiet" } = MARKS[marks.get(tile.circuit)] ?? {};
          const height = heightOver(heights, tile) - GAP;
          return (
            <View
              key={tile.key}
              testID={word && `mark:${word}`}
              style={[
                sheet.sketchTile,
                !tile.circuit && sheet.sketchGap,
                sheet[ground],
                { height },
              ]}
            >
              <BodyText kind={word ? "tag" : "fine"} tone={tone} numberOfLines={1}>
                {[tile.circuit?.slotName, word].filter(Boolean).join(" ")}
              </BodyText>
            </View>
          );
        })}
    </View>
  );
  return (
    <View
      testID="panel-sketch"
      accessible
      role="img"
      aria-label={`${panelTitle(panel)}, with those handles marked`}
      style={sheet.sketch}
    >
      {column(true)}
      {column(false)}
    </View>
  );
}
