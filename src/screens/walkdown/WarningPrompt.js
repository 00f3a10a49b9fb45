import { useDispatch } from "react-redux";

import { Button } from "../../components/Common/Buttons.js";
import { Card, Notice } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { useFollowingBreaker } from "../../components/Walkdown/useFollowingBreaker.js";
import { useHouse } from "../../context/HouseContext.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { warningsFor } from "../../rules/walkdown/plan.js";
import { maybeOffText } from "../../rules/walkdown/walkdownText.js";
import { walkdown } from "../../store/walkdownSlice.js";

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

export function WarningPrompt({ draft, circuit }) {
  const dispatch = useDispatch();
  const following = useFollowingBreaker(circuit);
  const { atRisk, unknown, fixtures } = warningsFor(useHouse(), draft, circuit);

  function answer(action) {
    dispatch(walkdown.warned(fixtures.map(({ id }) => id)));
    dispatch(action);
  }

  return (
    <StepPage
      title="Check first"
      footer={
        <>
          <Button
            label="Skip this breaker"
            onPress={() => answer(walkdown.movedOn(following.breaker))}
          />
          <Button label="Go ahead" kind="main" onPress={() => answer(walkdown.toldToSwitch())} />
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
      {draft.off.length > 0 && <Notice tone="warn" icon="power" title={maybeOffText(draft.off)} />}
      <SaveNotice />
    </StepPage>
  );
}
