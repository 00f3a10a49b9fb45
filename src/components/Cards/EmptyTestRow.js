import { useDatabase } from "../../context/DatabaseContext.js";
import { testedAsText } from "../../rules/evidence/historyText.js";
import { NOTHING_LOST } from "../../rules/evidence/statusText.js";
import { momentText } from "../../rules/text/dates.js";
import { dotted } from "../../rules/text/text.js";
import { deleteEmptyTest } from "../../services/observations.js";
import { SquareButton } from "../Common/Buttons.js";
import { ListRow } from "../Common/Rows.js";
import { useDialogs } from "../Common/useDialogs.js";

/** An entry of a circuit's history that says that nothing lost power. */
export function EmptyTestRow({ circuit, test }) {
  const db = useDatabase();
  const { confirmDelete } = useDialogs();
  const moment = momentText(test.observedAt);
  const remove = () =>
    confirmDelete({
      title: "Delete this test?",
      message: `${NOTHING_LOST}, ${moment}. This cannot be undone.`,
      remove: () => deleteEmptyTest(db, test.id),
    });
  return (
    <ListRow
      icon="circle"
      title={NOTHING_LOST}
      detail={dotted(moment, testedAsText(circuit, test), "This rules nothing out")}
      end={
        <SquareButton
          bare
          label={`Delete ${NOTHING_LOST}, ${moment}`}
          icon="trash-2"
          tone="quiet"
          onPress={remove}
        />
      }
    />
  );
}
