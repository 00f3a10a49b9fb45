import { View } from "react-native";

import { useLook } from "../../context/LookContext.js";
import { panelText } from "../../rules/circuitWords.js";
import { progressText } from "../../rules/evidenceWords.js";
import { countOf, dotted } from "../../rules/text.js";
import { ConflictCount } from "../Common/Pills.js";
import { Meter } from "../Common/Surfaces.js";
import { Tappable } from "../Common/Tappable.js";
import { Aside, Words } from "../Common/Words.js";

export function PanelCard({ panel, onPress }) {
  const { sheet } = useLook();
  const { tally, feeder } = panel;
  return (
    <Tappable style={sheet.card} onPress={onPress}>
      <View style={sheet.spread}>
        <Words kind="heading">{panel.name}</Words>
        <ConflictCount count={tally.conflicts} />
      </View>
      <Aside>
        {dotted(panelText(panel), feeder && `fed by ${feeder.panel.name} ${feeder.slotName}`)}
      </Aside>
      <Meter fraction={tally.tested / tally.circuits} />
      <Aside>
        {dotted(
          countOf(panel.slotCount, "slot"),
          countOf(tally.circuits, "circuit"),
          tally.circuits > 0 && progressText(tally),
        )}
      </Aside>
    </Tappable>
  );
}
