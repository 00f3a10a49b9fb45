import { useDispatch } from "react-redux";

import { Button } from "../../components/Common/Buttons.js";
import { Card, Notice } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { warningsFor } from "../../rules/walkdown/plan.js";
import { maybeOffText } from "../../rules/walkdown/walkdownText.js";
import { goAhead, moveOn } from "../../store/walkdownThunks.js";

function Names({ lead, fixtures }) {
  return fixtures.length > 0 ? (
    <>
      <BodyText>{lead}</BodyText>
      {fixtures.map((fixture) => (
        <Notice key={fixture.id} tone="bad" icon="heart" title={fixtureAndRoom(fixture)} />
      ))}
    </>
  ) : null;
}

export function WarningPrompt({ walk: { house, draft, circuit, off } }) {
  const dispatch = useDispatch();
  const { atRisk, unknown } = warningsFor(house, draft, circuit);
  return (
    <StepPage
      title="Check first"
      footer={
        <>
          <Button label="Skip this breaker" onPress={() => dispatch(moveOn())} />
          <Button label="Go ahead" kind="main" onPress={() => dispatch(goAhead())} />
        </>
      }
    >
      <Card title={`Breaker ${circuit.slotName} may cut something important`}>
        <QuietText>{circuitTitle(circuit)}</QuietText>
        <Names lead="Recorded on this breaker, or on a panel that it feeds:" fixtures={atRisk} />
        <Names lead="Breaker not known yet, so it could be this one:" fixtures={unknown} />
        <BodyText>
          Go ahead only if losing power for a while is all right, and anyone affected knows.
        </BodyText>
      </Card>
      {off.length > 0 && <Notice tone="warn" icon="power" title={maybeOffText(off)} />}
      <SaveNotice />
    </StepPage>
  );
}
