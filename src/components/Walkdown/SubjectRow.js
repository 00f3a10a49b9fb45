import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { answerText } from "../../rules/evidence/answerText.js";
import { deleteFixture } from "../../services/fixtures.js";
import { walkdown } from "../../store/walkdownSlice.js";
import { SquareButton } from "../Common/Buttons.js";
import { ConflictPill, ImportantPill } from "../Common/Pills.js";
import { TickRow } from "../Common/Rows.js";
import { useDialogs } from "../Common/useDialogs.js";

/** A fixture to tick. One added by a slip of the thumb can be removed until it has any record. */
export function SubjectRow({ fixture, draft }) {
  const { sheet } = useAppearance();
  const db = useDatabase();
  const house = useHouse();
  const dispatch = useDispatch();
  const { attempt } = useDialogs();
  const { id, name, important } = fixture;
  const removable = draft.addedIds.includes(id) && fixture.observations.length === 0;

  const remove = () => {
    dispatch(walkdown.unticked([{ fixtureId: id }]));
    attempt(() => deleteFixture(db, id));
  };

  return (
    <View style={sheet.rowWithAction}>
      <View style={sheet.grow}>
        <TickRow
          title={name}
          detail={answerText(house, fixture)}
          corner={important && <ImportantPill />}
          pills={fixture.conflict && <ConflictPill reason={fixture.conflict} />}
          ticked={draft.ticks.some(({ fixtureId }) => fixtureId === id)}
          onPress={() => dispatch(walkdown.tickToggled({ fixtureId: id }))}
        />
      </View>
      {removable && (
        <SquareButton bare label={`Remove ${name}`} icon="x" tone="quiet" onPress={remove} />
      )}
    </View>
  );
}
