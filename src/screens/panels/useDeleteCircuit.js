import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { lossText } from "../../rules/evidence/statusText.js";
import { deleteCircuit } from "../../services/circuits.js";

export function useDeleteCircuit() {
  const db = useDatabase();
  const { confirmDelete } = useDialogs();
  return ({ id, slotName, observations, conflicts }) =>
    confirmDelete({
      title: `Delete breaker ${slotName}?`,
      message: `Its ${lossText({ observations: observations.length, conflicts: conflicts.length })} go with it. Its fixtures stay, without a circuit.`,
      remove: () => deleteCircuit(db, id),
    });
}
