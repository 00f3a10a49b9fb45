import { useState } from "react";
import { useDispatch } from "react-redux";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { Banner, Card, Notice } from "../../components/Common/Surfaces.js";
import { BodyText } from "../../components/Common/Texts.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { StillOffNotice } from "../../components/Walkdown/StillOffNotice.js";
import { WarningPage } from "../../components/Walkdown/WarningPage.js";
import { isGroupRound } from "../../rules/find/findStage.js";
import { NOT_FOUND_CAUSES } from "../../rules/find/findText.js";
import { breakerName } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { listOf } from "../../rules/text/text.js";
import { circuitAt } from "../../rules/walkdown/breakersOff.js";
import { backOnText, handleNames } from "../../rules/walkdown/walkdownText.js";
import { warningsFor } from "../../rules/walkdown/warnings.js";
import { agreeToRound, forgetFoundOff, skipRound } from "../../store/findThunks.js";
import { walkdown } from "../../store/walkdownSlice.js";
import { useFindPage } from "./useFindPage.js";

export function FindStartPrompt({ walk, menu }) {
  const { house, round, off, foundOff } = walk;
  const dispatch = useDispatch();
  const { page } = useFindPage(walk, menu);
  const [lacksPower, setLacksPower] = useState(false);
  const found = foundOff.flatMap((breaker) => circuitAt(house, breaker) ?? []);
  return (
    <StepPage
      {...page}
      title="Find its breaker"
      notice={
        lacksPower && (
          <Notice tone="warn" title="A search needs power to begin with.">
            {off.length > 0
              ? `First make sure that ${backOnText(off)}.`
              : "Try its switch, another bulb or another lamp. If it still has none, ask an electrician."}
          </Notice>
        )
      }
      footer={
        <ButtonRow>
          <Button label="It has none" onPress={() => setLacksPower(true)} />
          <Button
            label="It has power"
            kind="main"
            onPress={() => dispatch(walkdown.powerConfirmed(true))}
          />
        </ButtonRow>
      }
    >
      <Banner title="Does it have power now?" text={fixtureAndRoom(round.fixture)} />
      <BodyText>
        Switch it on, or plug a lamp or a radio into it. Each round then names some breakers to
        switch off, and asks whether it lost power.
      </BodyText>
      <StillOffNotice walk={walk} />
      {found.length > 0 && (
        <Card title="Left off, and left out">
          <BodyText>{`You found ${listOf(found.map((circuit) => breakerName(house, circuit)))} already off.`}</BodyText>
          <Button label="It has power now" onPress={() => dispatch(forgetFoundOff())} />
        </Card>
      )}
    </StepPage>
  );
}

export function FindWarningPrompt({ walk, menu }) {
  const dispatch = useDispatch();
  const { page, pace } = useFindPage(walk, menu);
  const { group } = walk.round;
  const asGroup = isGroupRound(walk.round) && {
    heading: "Several rooms will go dark",
    about: "Switching breakers off in groups takes the fewest trips to the panel.",
    declineLabel: pace.label,
    onDecline: pace.onPress,
  };
  return (
    <WarningPage
      {...page}
      walk={walk}
      circuits={group}
      onDecline={() => dispatch(skipRound())}
      onGoAhead={() => dispatch(agreeToRound())}
      {...asGroup}
    />
  );
}

export function FindRepeatPrompt({ walk, menu }) {
  const { house, round } = walk;
  const dispatch = useDispatch();
  const { page, stop } = useFindPage(walk, menu);
  const names = warningsFor(house, round.left)
    .cut.filter((fixture) => fixture !== round.fixture)
    .map(fixtureAndRoom);
  return (
    <StepPage
      {...page}
      title="Check first"
      readFirst
      footer={
        <>
          <Button
            label="Search again"
            kind="main"
            onPress={() => dispatch(walkdown.searchRepeated())}
          />
          <ButtonRow>
            <Button label="Stop" onPress={stop} />
            <Button label="Try those left" onPress={() => dispatch(walkdown.repeatDeclined())} />
          </ButtonRow>
        </>
      }
    >
      <Card title="Every breaker left cuts something important">
        <Notice tone="warn" icon="heart" title={listOf(names)} />
        <BodyText>
          One mistaken answer also leads here, so consider searching again first. Otherwise those
          left are tried one at a time, each after a warning.
        </BodyText>
      </Card>
      <StillOffNotice walk={walk} />
    </StepPage>
  );
}

export function FindExhaustedPrompt({ walk, menu }) {
  const { draft, round, foundOff } = walk;
  const dispatch = useDispatch();
  const { page, stop } = useFindPage(walk, menu);
  const untried = [...draft.find.leftOut, ...foundOff];
  return (
    <StepPage
      {...page}
      title="Not found"
      footer={
        <ButtonRow>
          {draft.find.rounds.length + draft.find.leftOut.length > 0 && (
            <Button label="Search again" onPress={() => dispatch(walkdown.searchRepeated())} />
          )}
          <Button label="Finish" kind="main" onPress={stop} />
        </ButtonRow>
      }
    >
      <Card title="No breaker is left to try">
        <BodyText>{`The breaker for ${fixtureAndRoom(round.fixture)} is still unknown, and nothing has been saved.`}</BodyText>
        {untried.length > 0 && (
          <BodyText>{`Not tried: ${handleNames(untried, untried)}.`}</BodyText>
        )}
        <BodyText tone="quiet">{NOT_FOUND_CAUSES}</BodyText>
      </Card>
      <StillOffNotice walk={walk} />
    </StepPage>
  );
}
