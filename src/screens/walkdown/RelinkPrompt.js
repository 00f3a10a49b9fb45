import { useDispatch } from "react-redux";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { Card } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { breakerName, shortName } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { mayBeSplit } from "../../rules/walkdown/result.js";
import { answerRelink } from "../../store/walkdownThunks.js";

/** Keep or Move, for a fixture that lost power while linked to another breaker. */
export function RelinkPrompt({ walk: { house, draft } }) {
  const { receipt } = draft;
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  const [{ id, from }] = receipt.linkedElsewhere;
  const here = house.circuitById.get(receipt.circuitId);
  const there = house.circuitById.get(from);

  const fixture = house.fixtureById.get(id);
  const isSplit = mayBeSplit(fixture, here);
  const nameOf = (circuit) =>
    here.panel === there.panel ? circuit.slotName : shortName(house, circuit);
  const answer = (choice) => () => attempt(() => dispatch(answerRelink(choice)));

  return (
    <StepPage
      title="Keep or move?"
      footer={
        <>
          {isSplit && <Button label="Both: a split outlet" kind="main" onPress={answer("both")} />}
          <ButtonRow>
            <Button label={`Keep on ${nameOf(there)}`} onPress={answer("keep")} />
            <Button
              label={`Move to ${nameOf(here)}`}
              kind={isSplit ? "plain" : "main"}
              onPress={answer("move")}
            />
          </ButtonRow>
        </>
      }
    >
      <Card title={fixtureAndRoom(fixture)}>
        <BodyText>{`It lost power with ${breakerName(house, here)} off, but it is linked to ${breakerName(house, there)}.`}</BodyText>
        {isSplit && (
          <BodyText>
            It lost power there too. The two halves of an outlet can be on different breakers.
            Whichever you choose, it names both until you delete one of those observations.
          </BodyText>
        )}
        <BodyText tone="quiet">Your observation stays on record either way.</BodyText>
      </Card>
      <SaveNotice />
    </StepPage>
  );
}
