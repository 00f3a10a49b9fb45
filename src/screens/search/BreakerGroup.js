import { View } from "react-native";

import { AnswerPill } from "../../components/Common/Pills.js";
import { Tappable } from "../../components/Common/Tappable.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useDetailLink } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { answerText } from "../../rules/evidence/answerText.js";
import { panelPlace } from "../../rules/panel/circuitText.js";
import { dotted } from "../../rules/text/text.js";

function FixtureLine({ fixture }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const link = useDetailLink("FixtureEditor", { fixtureId: fixture.id });
  // Under its breaker, a plain answer needs no more words than its pill.
  const isPlain = ["confirmed", "not_tested"].includes(fixture.answer.kind);
  return (
    <Tappable style={sheet.groupedRow} {...link}>
      <View style={sheet.grow}>
        <View style={sheet.spread}>
          <BodyText>{fixture.name}</BodyText>
          <AnswerPill fixture={fixture} />
        </View>
        <QuietText>{dotted(fixture.note, !isPlain && answerText(house, fixture))}</QuietText>
      </View>
    </Tappable>
  );
}

/** What one breaker feeds in a room. Without a `circuit`, the room's fixtures that have none yet. */
export function BreakerGroup({ circuit, fixtures }) {
  const { sheet } = useAppearance();
  const link = useDetailLink("CircuitDetail", { circuitId: circuit?.id });
  return (
    <View testID="breaker-group" style={[sheet.card, sheet.groupCard]}>
      {circuit ? (
        <Tappable style={sheet.groupHead} {...link}>
          <BodyText kind="section" tone="brand">{`Breaker ${circuit.slotName}`}</BodyText>
          <QuietText>{panelPlace(circuit.panel)}</QuietText>
        </Tappable>
      ) : (
        <BodyText kind="heading" style={sheet.groupHead}>
          Breaker unknown
        </BodyText>
      )}
      {fixtures.map((fixture) => (
        <FixtureLine key={fixture.id} fixture={fixture} />
      ))}
    </View>
  );
}
