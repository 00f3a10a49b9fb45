import { Text, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useTextScale } from "../../device/textSize";
import { panelTitle } from "../../rules/panel/circuitText.js";
import { panelTiles } from "../../rules/panel/grid.js";
import { heightOver, trackHeights } from "../../rules/panel/tracks.js";

const MARKS = {
  switchOff: { word: "OFF", ground: "filled", tone: "onFill" },
  leaveOff: { word: "stays off", ground: "brandGround", tone: "brand" },
  switchOn: { word: "ON", ground: "goodGround", tone: "good" },
};

const LINE = 20;
const GAP = 2;

/** A small panel as it hangs, with `marks`, keys of MARKS by circuit id. The words beside it say the same. */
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
          const { word, ground, tone = "quiet" } = MARKS[marks[tile.circuit?.id]] ?? {};
          const height = heightOver(heights, tile) - GAP;
          return (
            <Text
              key={tile.key}
              testID={word && `mark:${word}`}
              numberOfLines={1}
              style={[
                word ? sheet.tag : sheet.fine,
                sheet[`${tone}Text`],
                sheet.sketchTile,
                !tile.circuit && sheet.sketchGap,
                sheet[ground],
                // Padding centres the line, since a Text has no other way that all platforms share.
                { height, paddingTop: (height - line) / 2 },
              ]}
            >
              {[tile.circuit?.slotName, word].filter(Boolean).join(" ")}
            </Text>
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
