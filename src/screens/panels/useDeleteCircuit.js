import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { atStake } from "../../rules/evidence/answers.js";
import { lossText } from "../../rules/evidence/statusText.js";
import { orphanedText } from "../../rules/panel/circuitText.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { listOf, sentences } from "../../rules/text/text.js";
import { deleteCircuit } from "../../services/circuits.js";

export function useDeleteCircuit() {
  const db = useDatabase();
  const house = useHouse();
  const { confirmDelete } = useDialogs();
  return (circuit) => {
    const { id, slotName, observations, conflicts } = circuit;
    const loss = lossText({ observations: observations.length, conflicts: conflicts.length });
    const important = atStake(house.important, [circuit]).cut.map(fixtureAndRoom);
    return confirmDelete({
      title: `Delete breaker ${slotName}?`,
      message: sentences(
        important.length > 0 &&
          `It is recorded as cutting something important: ${listOf(important)}.`,
        orphanedText([circuit]),
        `Its ${loss} go with it. Its fixtures stay, without a circuit.`,
      ),
      remove: () => deleteCircuit(db, id),
    });
  };
}
