import { useDispatch } from "react-redux";

import { Button } from "../../components/Common/Buttons.js";
import { Card, Notice } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { ImportantNames } from "../../components/Walkdown/ImportantNames.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { maybeOffText, withoutPowerText } from "../../rules/walkdown/walkdownText.js";
import { importantNamesOn, warningsFor } from "../../rules/walkdown/warnings.js";
import { goAhead, moveOn } from "../../store/walkdownThunks.js";

export function WarningPrompt({ walk: { house, circuit, off } }) {
  const dispatch = useDispatch();
  const verb = warningsFor(house, circuit).cut.length > 0 ? "cuts" : "may cut";
  return (
    <StepPage
      title="Check first"
      readFirst
      footer={
        <>
          <Button label="Skip this breaker" onPress={() => dispatch(moveOn())} />
          <Button label="Go ahead" kind="main" onPress={() => dispatch(goAhead())} />
        </>
      }
    >
      <Card title={`Breaker ${circuit.slotName} ${verb} something important`}>
        <QuietText>{circuitTitle(circuit)}</QuietText>
        <ImportantNames circuit={circuit} onePerLine />
        <BodyText>
          Go ahead only if losing power for a while is all right, and anyone affected knows.
        </BodyText>
      </Card>
      {off.length > 0 && (
        <Notice tone="warn" icon="power" title={maybeOffText(off)}>
          {withoutPowerText(importantNamesOn(house, off))}
        </Notice>
      )}
      <SaveNotice />
    </StepPage>
  );
}
