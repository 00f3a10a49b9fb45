import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { lossText } from "../../rules/evidence/statusText.js";
import { orphanedText } from "../../rules/panel/circuitText.js";
import { sentences } from "../../rules/text/text.js";
import { deleteCircuit } from "../../services/circuits.js";

export function useDeleteCircuit() {
  const db = useDatabase();
  const { confirmDelete } = useDialogs();
  return (circuit) => {
    const { id, slotName, observations, conflicts } = circuit;
    const loss = lossText({ observations: observations.length, conflicts: conflicts.length });
    return confirmDelete({
      title: `Delete breaker ${slotName}?`,
      message: sentences(
        orphanedText([circuit]),
        `Its ${loss} go with it. Its fixtures stay, without a circuit.`,
      ),
      remove: () => deleteCircuit(db, id),
    });
  };
}
