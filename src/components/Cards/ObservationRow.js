import { useHouse } from "../../context/HouseContext.js";
import { circuitTitle } from "../../rules/circuitWords.js";
import {
  CONFLICT_NAMES,
  filedRoomText,
  momentText,
  RESULT_NAMES,
  subjectText,
  testedAsText,
} from "../../rules/evidenceWords.js";
import { dotted } from "../../rules/text.js";
import { RESULT_ICONS } from "../../styles/palettes.js";
import { IconButton } from "../Common/Buttons.js";
import { StatusPill } from "../Common/Pills.js";
import { ListRow } from "../Common/Rows.js";
import { Words } from "../Common/Words.js";
import { useDeleteObservation } from "./useDeleteObservation.js";

/** An entry of a history. In a fixture's own history, `withBreaker` names the circuit as well. */
export function ObservationRow({ observation, withBreaker }) {
  const house = useHouse();
  const deletion = useDeleteObservation(observation);
  const circuit = house.circuitById.get(observation.circuitId);
  const conflict = circuit.conflicts.find(({ observations }) => observations.includes(observation));
  return (
    <ListRow
      testID="observation"
      icon={RESULT_ICONS[observation.result]}
      title={`${RESULT_NAMES[observation.result]}: ${subjectText(house, observation)}`}
      detail={dotted(
        withBreaker && circuitTitle(circuit),
        momentText(observation.observedAt),
        filedRoomText(house, observation),
        testedAsText(circuit, observation),
      )}
      pills={
        conflict && (
          <StatusPill
            status="conflict"
            label={`Conflict: ${CONFLICT_NAMES[conflict.reason].toLowerCase()}`}
          />
        )
      }
      end={<IconButton {...deletion} />}
    >
      {observation.note ? <Words kind="detail">{observation.note}</Words> : null}
    </ListRow>
  );
}
