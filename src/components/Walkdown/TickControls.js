import { shallowEqual, useDispatch, useSelector } from "react-redux";

import { useHouse } from "../../context/HouseContext.js";
import { NOTHING_LOST } from "../../rules/evidence/statusText.js";
import { nextBreakerText } from "../../rules/walkdown/walkdownText.js";
import { selectDraft, selectTick, selectTicks, walkdown } from "../../store/walkdownSlice.js";
import { moveOn, saveNothingLost } from "../../store/walkdownThunks.js";
import { Button, ButtonRow, Chip } from "../Common/Buttons.js";
import { TickRow } from "../Common/Rows.js";
import { useDialogs } from "../Common/useDialogs.js";
import { announceSave } from "./SaveNotice.js";
import { SubjectRow } from "./SubjectRow.js";

// The parts of step 2 that follow the ticks. Each reads them itself, so that a tick redraws no more.

export function StepButtons({ circuit, roomId }) {
  const house = useHouse();
  const dispatch = useDispatch();
  const count = useSelector((state) => selectTicks(state).length);
  const nextBreaker = useSelector(
    (state) => selectDraft(state) && nextBreakerText({ house, circuit, draft: selectDraft(state) }),
  );
  return count > 0 ? (
    <ButtonRow>
      {roomId && (
        <Button
          label="Rooms"
          icon="grid"
          onPress={() => dispatch(walkdown.entered({ roomId: null }))}
        />
      )}
      <Button
        label={`Continue (${count})`}
        kind="main"
        onPress={() => dispatch(walkdown.entered({ step: 3, droppedSomething: false }))}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button label="Done" onPress={() => dispatch(walkdown.leaving("detail"))} />
      <Button label={nextBreaker} onPress={() => dispatch(moveOn())} />
    </ButtonRow>
  );
}

export function AllLinked({ circuit }) {
  const dispatch = useDispatch();
  const linked = circuit.fixtures.map(({ id }) => ({ fixtureId: id }));
  const isTicked = useSelector((state) => linked.every((subject) => selectTick(state, subject)));
  return linked.length > 1 ? (
    <TickRow
      title={`All ${linked.length} linked to breaker ${circuit.slotName}`}
      ticked={isTicked}
      onPress={() => dispatch(isTicked ? walkdown.unticked(linked) : walkdown.ticked(linked))}
    />
  ) : null;
}

export function AreaRows() {
  const dispatch = useDispatch();
  const areas = useSelector(
    (state) => selectTicks(state).filter(({ areaText }) => areaText),
    shallowEqual,
  );
  return areas.map((tick) => (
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

export function NothingLostChip() {
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  const hasTicks = useSelector((state) => selectTicks(state).length > 0);
  const save = () => attempt(async () => announceSave(await dispatch(saveNothingLost())));
  return <Chip label={NOTHING_LOST} icon="circle" exclusive disabled={hasTicks} onPress={save} />;
}
