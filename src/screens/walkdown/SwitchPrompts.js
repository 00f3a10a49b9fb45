import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { ListRow } from "../../components/Common/Rows.js";
import { Banner, Notice } from "../../components/Common/Surfaces.js";
import { QuietText } from "../../components/Common/Texts.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { StepPage, whereText } from "../../components/Walkdown/StepPage.js";
import { UnknownImportantLine } from "../../components/Walkdown/UnknownImportantLine.js";
import { ALREADY_OFF, useFollowingBreaker } from "../../components/Walkdown/useFollowingBreaker.js";
import { useHouse } from "../../context/HouseContext.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { NO_ROOM } from "../../rules/walkdown/draft.js";
import { startingRoom } from "../../rules/walkdown/plan.js";
import { fixturesAmong } from "../../rules/walkdown/result.js";
import { panelAndProperty, switchText, unsureText } from "../../rules/walkdown/walkdownText.js";
import { walkdown } from "../../store/walkdownSlice.js";

function BreakerRow({ breaker, icon, instruction }) {
  const circuit = useHouse().circuitById.get(breaker.circuitId);
  return (
    <ListRow
      icon={icon}
      title={dotted(`${instruction}: ${breaker.slotName}`, circuit?.label)}
      detail={circuit ? whereText(circuit) : panelAndProperty(breaker)}
    />
  );
}

function Instruction({ off, next }) {
  const sure = off.filter(({ unsure }) => !unsure);
  return (
    <>
      <Banner title={switchText(off, next)} text={unsureText(off)} />
      <SaveNotice />
      {sure.map((breaker) => (
        <BreakerRow
          key={breaker.circuitId}
          breaker={breaker}
          icon="toggle-right"
          instruction="Back on"
        />
      ))}
      {next && <BreakerRow breaker={next} icon="toggle-left" instruction="Off" />}
    </>
  );
}

export function SwitchOffPrompt({ draft, circuit }) {
  const house = useHouse();
  const dispatch = useDispatch();
  const following = useFollowingBreaker(circuit);

  // From here on the breaker may be off, whether or not the user comes back to say so.
  useEffect(() => void dispatch(walkdown.toldToSwitch()), [dispatch]);

  function confirm() {
    const [ticked] = fixturesAmong(house, draft.next.ticks);
    const roomId = ticked ? (ticked.roomId ?? NO_ROOM) : (startingRoom(house, circuit)?.id ?? null);
    dispatch(walkdown.switchedOff(roomId));
  }

  return (
    <StepPage
      title="At the panel"
      footer={
        <>
          <Button
            label={ALREADY_OFF}
            onPress={() => dispatch(walkdown.foundAlreadyOff(following.ifFoundOff()))}
          />
          <ButtonRow>
            <Button label="Skip" onPress={() => dispatch(walkdown.movedOn(following.breaker))} />
            <Button label={`I switched ${circuit.slotName} off`} kind="main" onPress={confirm} />
          </ButtonRow>
        </>
      }
    >
      <Instruction off={draft.off} next={draft.next.breaker} />
      <UnknownImportantLine />
      <QuietText>{`If ${circuit.slotName} is already off, tripped or tagged, someone may have had a reason. Leave it as it is.`}</QuietText>
    </StepPage>
  );
}

export function SwitchBackPrompt({ draft, onPause }) {
  const dispatch = useDispatch();
  const onlyToCheck = draft.off.every(({ unsure }) => unsure);
  return (
    <StepPage
      title="Before you go"
      footer={
        <>
          <Button
            label={onlyToCheck ? "Remind me later" : "Leave it off for now"}
            onPress={onPause}
          />
          <Button
            label={onlyToCheck ? "I have checked" : "It is back on"}
            kind="main"
            onPress={() => dispatch(walkdown.switchedBackOn())}
          />
        </>
      }
    >
      <Instruction off={draft.off} />
      {draft.ticks.length > 0 && (
        <Notice tone="warn" title={`${countOf(draft.ticks.length, "tick")} without a result.`}>
          Go back to save one first.
        </Notice>
      )}
    </StepPage>
  );
}
