import { memo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectTick, walkdown } from "../../store/walkdownSlice.js";
import { SubjectRow } from "./SubjectRow.js";
import { useQuickEdit } from "./useQuickEdit.js";

/** A row of rowsToDraw. It redraws only for its own words or tick. `onAdd({ key, name, result })` takes a suggestion. */
export const RoomRow = memo(function RoomRow({ rowKey, fixtureId, name, label, detail, onAdd }) {
  const dispatch = useDispatch();
  const editFixture = useQuickEdit();
  const tick = useSelector((state) => fixtureId && selectTick(state, { fixtureId }));

  if (!fixtureId) {
    const add = (result) => onAdd({ key: rowKey, name, result });
    return <SubjectRow isOffer name={label} detail={detail} onToggle={add} onResult={add} />;
  }
  return (
    <SubjectRow
      name={label}
      detail={detail}
      tick={tick}
      onToggle={() => dispatch(walkdown.tickToggled({ fixtureId }))}
      onResult={(result) => dispatch(walkdown.ticked([{ fixtureId, result }]))}
      onEdit={() => editFixture(fixtureId)}
    />
  );
});
