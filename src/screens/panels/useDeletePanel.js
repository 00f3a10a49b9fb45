import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { lossText } from "../../rules/evidence/statusText.js";
import { orphanedText } from "../../rules/panel/circuitText.js";
import { countOf, sentences } from "../../rules/text/text.js";
import { deletePanel } from "../../services/panels.js";

export function useDeletePanel() {
  const db = useDatabase();
  const { confirmDelete } = useDialogs();
  return ({ id, name, tally, circuits }) =>
    confirmDelete({
      title: `Delete ${name}?`,
      message: sentences(
        orphanedText(circuits),
        `Its ${countOf(tally.circuits, "circuit")}, ${lossText(tally)} go with it. Its fixtures stay, without a circuit.`,
        tally.observations > 0 &&
          "To keep a circuit’s history, edit it first and choose another panel.",
      ),
      remove: () => deletePanel(db, id),
    });
}
