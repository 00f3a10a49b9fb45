import { memo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useHouse } from "../../context/HouseContext.js";
import { findingOf, isOld } from "../../rules/evidence/observations.js";
import { CONFLICT_NAMES, RESULT_NAMES } from "../../rules/evidence/statusText.js";
import { waitingFixture } from "../../rules/rooms/suggestions.js";
import { dotted } from "../../rules/text/text.js";
import { briefAnswer } from "../../rules/walkdown/walkdownText.js";
import { selectTick, walkdown } from "../../store/walkdownSlice.js";
import { SubjectRow } from "./SubjectRow.js";
import { useQuickEdit } from "./useQuickEdit.js";

/** A fixture's answer in the few words that step 2 has room for, from the breaker under test. */
function standingText(house, fixture, circuit) {
  const here = findingOf(
    fixture.observations.filter((o) => o.circuitId === circuit.id && !isOld(o, circuit)),
  );
  return dotted(
    fixture.important && "Important",
    here === "never_tested"
      ? briefAnswer(house, fixture, circuit)
      : `${RESULT_NAMES[here] ?? CONFLICT_NAMES[here]} here`,
    fixture.note,
  );
}

/** A row of layOutRoom. It redraws only for its own tick. `onAdd({ key, name, result })` takes a suggestion. */
export const RoomRow = memo(function RoomRow({ rowKey, fixtureId, name, label, circuit, onAdd }) {
  const house = useHouse();
  const dispatch = useDispatch();
  const editFixture = useQuickEdit();
  const tick = useSelector((state) => fixtureId && selectTick(state, { fixtureId }));
  const fixture = house.fixtureById.get(fixtureId);

  if (!fixture) {
    const add = (result) => onAdd({ key: rowKey, name, result });
    const detail = waitingFixture(house, name) ? "Important" : "Suggestion";
    return <SubjectRow isOffer name={label} detail={detail} onToggle={add} onResult={add} />;
  }
  // A suggestion that was just taken keeps its one short line, and so its height.
  const justAdded = name && (fixture.important ? "Important" : "Added");
  return (
    <SubjectRow
      name={fixture.name}
      detail={justAdded ? dotted(justAdded, fixture.note) : standingText(house, fixture, circuit)}
      tick={tick}
      onToggle={() => dispatch(walkdown.tickToggled({ fixtureId }))}
      onResult={(result) => dispatch(walkdown.ticked([{ fixtureId, result }]))}
      onEdit={() => editFixture(fixture)}
    />
  );
});
