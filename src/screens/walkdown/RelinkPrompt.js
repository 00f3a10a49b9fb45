import { useDispatch } from "react-redux";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { Card } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { breakerName } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { linkFixtures } from "../../services/fixtures.js";
import { walkdown } from "../../store/walkdownSlice.js";

/** Keep or Move, for a fixture that lost power while linked to another breaker. */
export function RelinkPrompt({ draft: { receipt } }) {
  const db = useDatabase();
  const house = useHouse();
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  const [{ id, from }] = receipt.linkedElsewhere;
  const here = house.circuitById.get(receipt.circuitId);
  const there = house.circuitById.get(from);

  const answer = (moved) => dispatch(walkdown.relinkAnswered({ id, moved }));
  const move = async () => (await attempt(() => linkFixtures(db, [id], here.id))) && answer(true);

  return (
    <StepPage
      title="Keep or move?"
      footer={
        <ButtonRow>
          <Button label={`Keep on ${there.slotName}`} onPress={() => answer(false)} />
          <Button label={`Move to ${here.slotName}`} kind="main" onPress={move} />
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
