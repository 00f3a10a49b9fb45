import { useDispatch } from "react-redux";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { Card } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { breakerName } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { answerRelink } from "../../store/walkdownThunks.js";

/** Keep or Move, for a fixture that lost power while linked to another breaker. */
export function RelinkPrompt({ walk: { house, draft } }) {
  const { receipt } = draft;
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  const [{ id, from }] = receipt.linkedElsewhere;
  const here = house.circuitById.get(receipt.circuitId);
  const there = house.circuitById.get(from);

  const answer = (moved) => attempt(() => dispatch(answerRelink(moved)));

  return (
    <StepPage
      title="Keep or move?"
      footer={
        <ButtonRow>
          <Button label={`Keep on ${there.slotName}`} onPress={() => answer(false)} />
          <Button label={`Move to ${here.slotName}`} kind="main" onPress={() => answer(true)} />
        </ButtonRow>
      }
    >
      <SaveNotice />
      <Card title={fixtureAndRoom(house.fixtureById.get(id))}>
        <BodyText>{`It lost power with ${breakerName(house, here)} off, but it is linked to ${breakerName(house, there)}.`}</BodyText>
        <BodyText tone="quiet">Your observation stays on record either way.</BodyText>
      </Card>
    </StepPage>
  );
}
