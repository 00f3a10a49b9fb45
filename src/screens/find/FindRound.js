import { Fragment, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { Button, ButtonRow, Chip } from "../../components/Common/Buttons.js";
import { TickRow } from "../../components/Common/Rows.js";
import { BodyText, Heading } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { PanelSketch } from "../../components/Find/PanelSketch.js";
import { ImportantNames } from "../../components/Walkdown/ImportantNames.js";
import { LeftWithoutPower } from "../../components/Walkdown/LeftWithoutPower.js";
import { announceSave } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useShowDialog } from "../../context/DialogContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { useIsCramped } from "../../context/PaneContext.js";
import { toggled, unique } from "../../rules/collections.js";
import { RESULTS } from "../../rules/evidence/observations.js";
import { RESULT_NAMES } from "../../rules/evidence/statusText.js";
import { changeLines } from "../../rules/find/findText.js";
import { changesFor } from "../../rules/find/rounds.js";
import { panelPlace } from "../../rules/panel/circuitText.js";
import { dotted } from "../../rules/text/text.js";
import { circuitAt } from "../../rules/walkdown/breakersOff.js";
import { answerRound, markFoundOff } from "../../store/findThunks.js";
import { useFindPage } from "./useFindPage.js";

function AlreadyOffForm({ circuits, close }) {
  const [ids, setIds] = useState([]);
  return (
    <>
      <Heading>Which were already off?</Heading>
      <BodyText>
        Tick only those that you did not switch yourself. Leave them as they are: someone may have
        had a reason.
      </BodyText>
      {circuits.map(({ id, slotName, label }) => (
        <TickRow
          key={id}
          title={dotted(slotName, label)}
          ticked={ids.includes(id)}
          onPress={() => setIds(toggled(ids, id))}
        />
      ))}
      <ButtonRow>
        <Button label="Cancel" onPress={() => close()} />
        <Button
          label="Leave them out"
          kind="main"
          disabled={ids.length === 0}
          onPress={() => close(ids)}
        />
      </ButtonRow>
    </>
  );
}

function marksOf(house, changes) {
  const switchOn = changes.switchOn.flatMap((breaker) => circuitAt(house, breaker) ?? []);
  return Object.fromEntries(
    Object.entries({ ...changes, switchOn }).flatMap(([mark, circuits]) =>
      circuits.map(({ id }) => [id, mark]),
    ),
  );
}

function Sketches({ marks }) {
  const { circuitById } = useHouse();
  return unique(Object.keys(marks).map((id) => circuitById.get(id).panel)).map((panel) => (
    <Fragment key={panel.id}>
      <BodyText kind="label">{panelPlace(panel)}</BodyText>
      <PanelSketch panel={panel} marks={marks} />
    </Fragment>
  ));
}

export function FindRound({ walk, menu }) {
  const { house, draft, round } = walk;
  const { sheet } = useAppearance();
  const dispatch = useDispatch();
  const show = useShowDialog();
  const { attempt } = useDialogs();
  const { page, pace } = useFindPage(walk, menu);
  const isCramped = useIsCramped();
  const changes = changesFor(walk);
  const { instruction, aside } = changeLines(house, changes);

  const answer = (result) =>
    attempt(async () => {
      const receipt = await dispatch(answerRound(result));
      if (receipt) announceSave(receipt);
    });
  async function leaveSomeOut() {
    const ids = await show({ title: "Already off" }, (close) => (
      <AlreadyOffForm circuits={changes.switchOff} close={close} />
    ));
    if (ids) dispatch(markFoundOff(ids));
  }

  return (
    <StepPage
      {...page}
      title={`Round ${draft.find.rounds.length + 1}`}
      readFirst={isCramped}
      footer={
        <>
          <Heading kind="strong">{`Then check: what did ${round.fixture.name} do?`}</Heading>
          <ButtonRow>
            {RESULTS.map((result) => (
              <Button key={result} label={RESULT_NAMES[result]} onPress={() => answer(result)} />
            ))}
          </ButtonRow>
        </>
      }
    >
      <ImportantNames circuits={round.group} />
      <View testID="round-instruction" style={[sheet.banner, sheet.roundBanner]}>
        {(instruction.length > 0 ? instruction : ["Nothing to switch. Check it again"]).map(
          (line) => (
            <Heading key={line} tone="onFill">
              {line}
            </Heading>
          ),
        )}
        {aside !== "" && <BodyText tone="onFill">{aside}</BodyText>}
      </View>
      <LeftWithoutPower off={changes.switchOn} />
      <Sketches marks={marksOf(house, changes)} />
      <View style={sheet.wrap}>
        {changes.switchOff.length > 0 && (
          <Chip label="Some were already off" icon="slash" onPress={leaveSomeOut} />
        )}
        <Chip {...pace} icon="list" />
      </View>
    </StepPage>
  );
}
