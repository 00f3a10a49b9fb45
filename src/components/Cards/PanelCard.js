import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useDetailLink } from "../../context/DetailContext.js";
import { progressText } from "../../rules/evidence/statusText.js";
import { panelText } from "../../rules/panel/circuitText.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { ConflictCount } from "../Common/Pills.js";
import { Meter } from "../Common/Surfaces.js";
import { Tappable } from "../Common/Tappable.js";
import { BodyText, QuietText } from "../Common/Texts.js";

export function PanelCard({ panel }) {
  const link = useDetailLink("Schedule", { panelId: panel.id });
  const { sheet } = useAppearance();
  const { tally, feeder } = panel;
  return (
    <Tappable style={sheet.card} {...link}>
      <View style={sheet.spread}>
        <BodyText kind="heading">{panel.name}</BodyText>
        <ConflictCount tally={tally} />
      </View>
      <QuietText>
        {dotted(panelText(panel), feeder && `fed by ${feeder.panel.name} ${feeder.slotName}`)}
      </QuietText>
      <Meter fraction={tally.tested / tally.circuits} />
      <QuietText>
        {dotted(
          countOf(panel.slotCount, "slot"),
          countOf(tally.circuits, "circuit"),
          tally.circuits > 0 && progressText(tally),
        )}
      </QuietText>
    </Tappable>
  );
}
