import { useDispatch } from "react-redux";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { TickRow } from "../../components/Common/Rows.js";
import { Heading } from "../../components/Common/Texts.js";
import { AddSubjectChips } from "../../components/Walkdown/AddSubjectChips.js";
import { RoomChips } from "../../components/Walkdown/RoomChips.js";
import { SaveNotice } from "../../components/Walkdown/SaveNotice.js";
import { StepPage } from "../../components/Walkdown/StepPage.js";
import { SubjectRow } from "../../components/Walkdown/SubjectRow.js";
import { subjectKey } from "../../rules/evidence/observations.js";
import { fixturesIn } from "../../rules/rooms/fixtures.js";
import { ALREADY_OFF, nextBreakerText } from "../../rules/walkdown/walkdownText.js";
import { walkdown } from "../../store/walkdownSlice.js";
import { findAlreadyOff, moveOn } from "../../store/walkdownThunks.js";

// Rows of the list that are not fixtures.
const SUGGESTIONS = { key: "suggestions" };
const ELSEWHERE = { key: "elsewhere" };

/** What was just added goes under the suggestions, so that they stay still under the thumb. */
function rowsFor(fixtures, circuit, addedIds) {
  const unknown = fixtures.filter((fixture) => !fixture.circuit);
  const elsewhere = fixtures.filter((fixture) => fixture.circuit && fixture.circuit !== circuit);
  return [
    ...fixtures.filter((fixture) => fixture.circuit === circuit),
    ...unknown.filter(({ id }) => !addedIds.includes(id)),
    SUGGESTIONS,
    ...unknown.filter(({ id }) => addedIds.includes(id)).reverse(),
    ...(elsewhere.length > 0 ? [ELSEWHERE, ...elsewhere] : []),
  ];
}

export function FixtureStep({ walk, menu }) {
  const { house, draft, circuit } = walk;
  const dispatch = useDispatch();
  const { ticks, roomId } = draft;

  const linked = circuit.fixtures.map(({ id }) => ({ fixtureId: id }));
  const tickedKeys = new Set(ticks.map(subjectKey));
  const offerAll = linked.length > 1 && !linked.every(({ fixtureId }) => tickedKeys.has(fixtureId));

  function renderItem({ item }) {
    if (item === SUGGESTIONS) return <AddSubjectChips circuit={circuit} draft={draft} />;
    if (item === ELSEWHERE) return <Heading kind="strong">On other breakers</Heading>;
    return <SubjectRow fixture={item} circuit={circuit} draft={draft} />;
  }

  const leaveOff = () => dispatch(findAlreadyOff());
  return (
    <StepPage
      step={2}
      title="What did you check?"
      menu={[{ label: ALREADY_OFF, icon: "slash", onPress: leaveOff }, ...menu]}
      list={{
        data: rowsFor(roomId ? fixturesIn(house, roomId) : [], circuit, draft.addedIds),
        renderItem,
      }}
      footer={
        ticks.length > 0 ? (
          <Button
            label={`Continue with ${ticks.length}`}
            kind="main"
            onPress={() => dispatch(walkdown.entered({ step: 3, droppedSomething: false }))}
          />
        ) : (
          <ButtonRow>
            <Button label="Done" onPress={() => dispatch(walkdown.leaving("detail"))} />
            <Button label={nextBreakerText(walk)} onPress={() => dispatch(moveOn())} />
          </ButtonRow>
        )
      }
    >
      <SaveNotice />
      <RoomChips circuit={circuit} draft={draft} />
      {linked.length > 1 && (
        <TickRow
          title={`All ${linked.length} linked to breaker ${circuit.slotName}`}
          ticked={!offerAll}
          onPress={() => dispatch(offerAll ? walkdown.ticked(linked) : walkdown.unticked(linked))}
        />
      )}
      {ticks
        .filter(({ areaText }) => areaText)
        .map((area) => (
          <TickRow
            key={area.areaText}
            title={area.areaText}
            detail="Area"
            ticked
            onPress={() => dispatch(walkdown.unticked([area]))}
          />
        ))}
    </StepPage>
  );
}
