import { useDispatch } from "react-redux";

import { AnswerCard } from "../../components/Cards/AnswerCard.js";
import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { ListRow } from "../../components/Common/Rows.js";
import { Banner, Card, Notice } from "../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../components/Common/Texts.js";
import { ImportantNames } from "../../components/Walkdown/ImportantNames.js";
import { LabelOffer } from "../../components/Walkdown/LabelOffer.js";
import { LeftWithoutPower } from "../../components/Walkdown/LeftWithoutPower.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { useMayDropTicks } from "../../components/Walkdown/useMayDropTicks.js";
import { useHouse } from "../../context/HouseContext.js";
import { useIsCramped } from "../../context/PaneContext.js";
import { breakerName, shortName, whereText } from "../../rules/panel/circuitText.js";
import { capitalise, countOf, dotted, listOf, sentences } from "../../rules/text/text.js";
import { circuitAt, isUnsure } from "../../rules/walkdown/breakersOff.js";
import { foundOffAbove, toSwitchOn } from "../../rules/walkdown/stage.js";
import {
  ALREADY_OFF,
  backOnText,
  switchText,
  unsureText,
  whichPanelText,
} from "../../rules/walkdown/walkdownText.js";
import {
  confirmBackOn,
  confirmOff,
  confirmPowered,
  denyOff,
  findAlreadyOff,
  leaveUnpowered,
  moveOn,
} from "../../store/walkdownThunks.js";

function BreakerRow({ breaker, icon, instruction }) {
  const circuit = circuitAt(useHouse(), breaker);
  return (
    <ListRow
      icon={icon}
      title={dotted(`Switch ${breaker.slotName} ${instruction}`, circuit?.label)}
      detail={circuit ? whereText(circuit) : breaker.panelName}
    />
  );
}

function Handles({ off, next }) {
  return (
    <>
      {off
        .filter((breaker) => !isUnsure(breaker))
        .map((breaker) => (
          <BreakerRow
            key={`${breaker.circuitId}:${breaker.slotName}`}
            breaker={breaker}
            icon="toggle-right"
            instruction="back on"
          />
        ))}
      {next && <BreakerRow breaker={next} icon="toggle-left" instruction="off" />}
    </>
  );
}

function Instruction({ off, next }) {
  const where = whichPanelText(useHouse(), next ? [...off, next] : off);
  return (
    <>
      <Banner title={switchText(off, next)} text={sentences(where, unsureText(off))} />
      <LeftWithoutPower off={off} />
      <Handles off={off} next={next} />
    </>
  );
}

export function SwitchOffPrompt({ walk }) {
  const dispatch = useDispatch();
  const { slotName } = walk.circuit;
  // With large text the names fill the page, and the instruction below them must not be missed.
  const isLong = useIsCramped();
  return (
    <StepPage
      title="At the panel"
      readFirst={isLong}
      footer={
        <>
          <Button label={ALREADY_OFF} onPress={() => dispatch(findAlreadyOff())} />
          <ButtonRow>
            <Button label="Skip" onPress={() => dispatch(moveOn())} />
            <Button
              label={`I switched ${slotName} off`}
              kind="main"
              onPress={() => dispatch(confirmOff())}
            />
          </ButtonRow>
        </>
      }
    >
      <ImportantNames circuits={[walk.circuit]} />
      <Instruction off={toSwitchOn(walk)} next={walk.draft.next.breaker} />
      <SaveNotice />
      <LabelOffer circuit={walk.house.circuitById.get(walk.draft.circuitId)} />
      <QuietText>{`If ${slotName} is already off, tripped or tagged, someone may have had a reason. Leave it as it is.`}</QuietText>
    </StepPage>
  );
}

/** For a breaker that the user was asked to switch off earlier, and so may have left that way. */
export function DidYouSwitchPrompt({ walk }) {
  const dispatch = useDispatch();
  const { breaker } = walk.draft.next;
  const others = toSwitchOn(walk);
  return (
    <StepPage
      title="At the panel"
      footer={
        <>
          <Button label="No, or it is back on" onPress={() => dispatch(denyOff())} />
          <Button
            label={`Yes, ${breaker.slotName} is off`}
            kind="main"
            onPress={() => dispatch(confirmOff())}
          />
        </>
      }
    >
      <Banner
        title={`Did you switch ${shortName(walk.house, walk.circuit)} off?`}
        text={
          others.length > 0
            ? `If you did, first make sure that ${backOnText(others, breaker)}.`
            : "You were asked to earlier."
        }
      />
      <LeftWithoutPower off={walk.off} />
      <Handles off={others} next={breaker} />
    </StepPage>
  );
}

export function FoundOffPrompt({ walk }) {
  const dispatch = useDispatch();
  const { house, circuit } = walk;
  const found = foundOffAbove(walk).map((breaker) => circuitAt(house, breaker));
  const names = found.map((one) =>
    one === circuit ? "it" : `its feeder, ${breakerName(house, one)},`,
  );
  return (
    <StepPage
      title="Check first"
      footer={
        <>
          <Button label="It has power now" onPress={() => dispatch(confirmPowered())} />
          <Button
            label="Leave it and skip"
            kind="main"
            onPress={() => dispatch(leaveUnpowered())}
          />
        </>
      }
    >
      <Card title={`${capitalise(breakerName(house, circuit))} may have no power to test`}>
        <BodyText>{`You found ${listOf(names)} already off. Someone may have had a reason, so leave it as it is.`}</BodyText>
      </Card>
      <SaveNotice />
    </StepPage>
  );
}

export function SwitchBackPrompt({ walk: { draft, off, circuit, round }, onPause }) {
  const dispatch = useDispatch();
  const mayDropTicks = useMayDropTicks();
  const backOn = async () =>
    (await mayDropTicks("To keep that, go back and save it first.")) && dispatch(confirmBackOn());
  const onlyToCheck = off.every(isUnsure);
  const isSeveral = off.filter((breaker) => !isUnsure(breaker)).length > 1;
  return (
    <StepPage
      title="Before you go"
      {...(round && { subtitle: round.fixture.name })}
      notice={<SaveNotice />}
      footer={
        <>
          <Button
            label={
              onlyToCheck ? "Remind me later" : `Leave ${isSeveral ? "them" : "it"} off for now`
            }
            onPress={onPause}
          />
          <Button
            label={onlyToCheck ? "I have checked" : `${isSeveral ? "They are" : "It is"} back on`}
            kind="main"
            onPress={backOn}
          />
        </>
      }
    >
      {round && draft.receipt && <AnswerCard fixture={round.fixture} isNamed />}
      <Instruction off={off} />
      {round && draft.receipt && (
        <BodyText>{`Then check that ${round.fixture.name} has power again. If not, undo this answer.`}</BodyText>
      )}
      {draft.ticks.length > 0 && (
        <Notice tone="warn" title={`${countOf(draft.ticks.length, "tick")} not saved.`}>
          Go back to save first.
        </Notice>
      )}
      {!round && <LabelOffer circuit={circuit} />}
    </StepPage>
  );
}
