import { breakerName, circuitTitle } from "../../rules/panel/circuitText.js";
import { capitalise } from "../../rules/text/text.js";
import { warningsFor } from "../../rules/walkdown/warnings.js";
import { Button } from "../Common/Buttons.js";
import { Card } from "../Common/Surfaces.js";
import { BodyText, QuietText } from "../Common/Texts.js";
import { ImportantNames } from "./ImportantNames.js";
import { SaveNotice } from "./SaveNotice.js";
import { StepPage } from "./StepPage.js";
import { StillOffNotice } from "./StillOffNotice.js";

function headingFor(house, circuits) {
  const verb = warningsFor(house, circuits).cut.length > 0 ? "cuts" : "may cut";
  return `${capitalise(breakerName(house, circuits[0]))} ${verb} something important`;
}

/** Asks before `circuits` are switched off. `heading` and `about` replace the words for one breaker. */
export function WarningPage({
  walk,
  circuits,
  heading,
  about,
  declineLabel = "Skip this breaker",
  onDecline,
  onGoAhead,
  ...page
}) {
  return (
    <StepPage
      title="Check first"
      readFirst
      footer={
        <>
          <Button label={declineLabel} onPress={onDecline} />
          <Button label="Go ahead" kind="main" onPress={onGoAhead} />
        </>
      }
      {...page}
    >
      <Card title={heading ?? headingFor(walk.house, circuits)}>
        <QuietText>{about ?? circuitTitle(circuits[0])}</QuietText>
        <ImportantNames circuits={circuits} onePerLine />
        <BodyText>
          Go ahead only if losing power for a while is all right, and anyone affected knows.
        </BodyText>
      </Card>
      <StillOffNotice walk={walk} />
      <SaveNotice />
    </StepPage>
  );
}
