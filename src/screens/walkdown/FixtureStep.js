import { useCallback, useRef, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { Button, ButtonRow, Chip } from "../../components/Common/Buttons.js";
import { TickRow } from "../../components/Common/Rows.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { AddSubjectChips } from "../../components/Walkdown/AddSubjectChips.js";
import { LabelOffer } from "../../components/Walkdown/LabelOffer.js";
import { RoomChips } from "../../components/Walkdown/RoomChips.js";
import { RoomRow } from "../../components/Walkdown/RoomRow.js";
import { announceSave, SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { SpotOffer } from "../../components/Walkdown/SpotOffer.js";
import { StepPage, useNoticeFitsFooter } from "../../components/Walkdown/StepPage.js";
import { SubjectRow } from "../../components/Walkdown/SubjectRow.js";
import { useMayDropTicks } from "../../components/Walkdown/useMayDropTicks.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { isOld, lostPower, subjectKey } from "../../rules/evidence/observations.js";
import { NOTHING_LOST } from "../../rules/evidence/statusText.js";
import { deviceDefaults } from "../../rules/rooms/suggestions.js";
import {
  layOutRoom,
  rowsToDraw,
  spotsFor,
  withFixture,
  withMoreOffers,
} from "../../rules/walkdown/roomRows.js";
import { ALREADY_OFF, nextBreakerText } from "../../rules/walkdown/walkdownText.js";
import { walkdown } from "../../store/walkdownSlice.js";
import { addTicked, findAlreadyOff, moveOn, saveNothingLost } from "../../store/walkdownThunks.js";

function StepButtons({ walk }) {
  const dispatch = useDispatch();
  const { ticks, roomId } = walk.draft;
  return ticks.length > 0 ? (
    <ButtonRow>
      {roomId && (
        <Button
          label="Rooms"
          icon="grid"
          onPress={() => dispatch(walkdown.entered({ roomId: null }))}
        />
      )}
      <Button
        label={`Continue (${ticks.length})`}
        kind="main"
        onPress={() => dispatch(walkdown.entered({ step: 3, droppedSomething: false }))}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button label="Done" onPress={() => dispatch(walkdown.leaving("detail"))} />
      <Button label={nextBreakerText(walk)} onPress={() => dispatch(moveOn())} />
    </ButtonRow>
  );
}

function AllLinked({ circuit, ticks }) {
  const dispatch = useDispatch();
  const linked = circuit.fixtures.map(({ id }) => ({ fixtureId: id }));
  const tickedKeys = new Set(ticks.map(subjectKey));
  const isTicked = linked.every(({ fixtureId }) => tickedKeys.has(fixtureId));
  return linked.length > 1 ? (
    <TickRow
      title={`All ${linked.length} linked to breaker ${circuit.slotName}`}
      ticked={isTicked}
      onPress={() => dispatch(isTicked ? walkdown.unticked(linked) : walkdown.ticked(linked))}
    />
  ) : null;
}

function AreaRows({ ticks }) {
  const dispatch = useDispatch();
  return ticks
    .filter(({ areaText }) => areaText)
    .map((tick) => (
      <SubjectRow
        key={tick.areaText}
        name={tick.areaText}
        detail="Area"
        tick={tick}
        onToggle={() => dispatch(walkdown.unticked([tick]))}
        onResult={(result) => dispatch(walkdown.ticked([{ ...tick, result }]))}
      />
    ));
}

function RoomPage({ walk, menu }) {
  const { house, draft, circuit } = walk;
  const { ticks, roomId } = draft;
  const { sheet } = useAppearance();
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  const mayDropTicks = useMayDropTicks();
  const noticeFitsFooter = useNoticeFitsFooter();
  const list = useRef(null);
  const [layout, setLayout] = useState(() => layOutRoom(house, circuit, roomId));
  const [unplacedId, setUnplacedId] = useState(null);

  const add = useCallback(
    async ({ key, name, result }) => {
      const fixtureId = await dispatch(addTicked({ name, result }));
      setLayout((before) => withFixture(before, { key, name, fixtureId }));
      if (deviceDefaults(name).kind === "outlet") setUnplacedId(fixtureId);
    },
    [dispatch],
  );
  const addSuggested = useCallback((offer) => attempt(() => add(offer)), [attempt, add]);
  async function addTyped(name) {
    await add({ name });
    requestAnimationFrame(() => list.current?.scrollToEnd());
  }
  const renderItem = useCallback(
    ({ item: { key, ...row } }) => (
      <RoomRow rowKey={key} {...row} circuit={circuit} onAdd={addSuggested} />
    ),
    [circuit, addSuggested],
  );

  const leaveOff = async () =>
    (await mayDropTicks(ticks, "A breaker that was already off shows nothing.")) &&
    dispatch(findAlreadyOff());
  const nothingLost = () => attempt(async () => announceSave(await dispatch(saveNothingLost())));
  const spareChip = !circuit.observations.some((o) => lostPower(o) && !isOld(o, circuit)) && (
    <Chip
      label={NOTHING_LOST}
      icon="circle"
      exclusive
      disabled={ticks.length > 0}
      onPress={nothingLost}
    />
  );

  // On a cramped screen the offer would have to go above the rows, and so move them.
  const unplaced = noticeFitsFooter && house.fixtureById.get(unplacedId);
  const notice =
    unplaced && spotsFor(unplaced).length > 0 ? (
      <SpotOffer fixture={unplaced} onNamed={() => setUnplacedId(null)} />
    ) : (
      <SaveNotice />
    );

  return (
    <StepPage
      step={2}
      title="What did you check?"
      menu={[{ label: ALREADY_OFF, icon: "slash", onPress: leaveOff }, ...menu]}
      notice={notice}
      footer={<StepButtons walk={walk} />}
      list={{
        ref: list,
        data: rowsToDraw(house, layout, roomId),
        renderItem,
        initialNumToRender: 8,
        ListFooterComponent: (
          <View style={sheet.stack}>
            <AreaRows ticks={ticks} />
            <AddSubjectChips
              roomId={roomId}
              onMore={layout.more.length > 0 && (() => setLayout(withMoreOffers))}
              onTyped={addTyped}
            >
              {roomId && spareChip}
            </AddSubjectChips>
            <LabelOffer circuit={circuit} />
          </View>
        ),
      }}
    >
      <RoomChips circuit={circuit} draft={draft} besideHeading={spareChip} />
      <AllLinked circuit={circuit} ticks={ticks} />
    </StepPage>
  );
}

/** Each room is laid out afresh, and starts at its top. */
export function FixtureStep(props) {
  return <RoomPage key={props.walk.draft.roomId} {...props} />;
}
