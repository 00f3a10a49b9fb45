import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { lostPower } from "../../rules/evidence/observations.js";
import { circuitEvidence } from "../../rules/evidence/status.js";
import { RESULT_NAMES, statusAndReason } from "../../rules/evidence/statusText.js";
import { breakerName } from "../../rules/panel/circuitText.js";
import { momentText } from "../../rules/text/dates.js";
import { capitalise } from "../../rules/text/text.js";
import { deleteObservation } from "../../services/observations.js";
import { useDialogs } from "../Common/useDialogs.js";

/** SquareButton props that delete an observation, after showing the status that will follow. */
export function useDeleteObservation(observation) {
  const db = useDatabase();
  const house = useHouse();
  const { confirmDelete } = useDialogs();
  const { id, circuitId, result, subjectName, observedAt } = observation;
  const what = `${RESULT_NAMES[result]} for ${subjectName}, ${momentText(observedAt)}`;

  function onPress() {
    const circuit = house.circuitById.get(circuitId);
    const after = circuitEvidence(
      house,
      circuit,
      circuit.observations.filter((other) => other.id !== id),
    );
    const verb =
      statusAndReason(after) === statusAndReason(circuit) ? "will still read" : "will then read";
    const fixture = house.fixtureById.get(observation.fixtureId);
    const link =
      lostPower(observation) && fixture?.circuit === circuit
        ? ` ${fixture.name} stays linked to it until you edit the fixture.`
        : "";
    confirmDelete({
      title: "Delete this observation?",
      message: `${what}.\n\n${capitalise(breakerName(house, circuit))} ${verb} ${statusAndReason(after)}.${link} This cannot be undone.`,
      remove: () => deleteObservation(db, id),
    });
  }
  return { label: `Delete ${what}`, icon: "trash-2", tone: "quiet", bare: true, onPress };
}
