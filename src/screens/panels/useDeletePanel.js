import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { lossText } from "../../rules/evidence/statusText.js";
import { countOf } from "../../rules/text/text.js";
import { deletePanel } from "../../services/panels.js";

export function useDeletePanel() {
  const db = useDatabase();
  const { confirmDelete } = useDialogs();
  return ({ id, name, tally }) =>
    confirmDelete({
      title: `Delete ${name}?`,
      message: `Its ${countOf(tally.circuits, "circuit")}, ${lossText(tally)} go with it. Its fixtures stay, without a circuit.`,
      remove: () => deletePanel(db, id),
    });
}
