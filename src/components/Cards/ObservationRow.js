import { useHouse } from "../../context/HouseContext.js";
import { filedRoomText, subjectText, testedAsText } from "../../rules/evidence/historyText.js";
import { CONFLICT_NAMES, RESULT_NAMES } from "../../rules/evidence/statusText.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { momentText } from "../../rules/text/dates.js";
import { dotted } from "../../rules/text/text.js";
import { RESULT_ICONS } from "../../styles/palettes.js";
import { SquareButton } from "../Common/Buttons.js";
import { ConflictPill } from "../Common/Pills.js";
import { ListRow } from "../Common/Rows.js";
import { BodyText } from "../Common/Texts.js";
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
          <ConflictPill
            reason={conflict.reason}
            label={dotted("Conflict", CONFLICT_NAMES[conflict.reason].toLowerCase())}
          />
        )
      }
      end={<SquareButton {...deletion} />}
    >
      {observation.note ? <BodyText kind="detail">{observation.note}</BodyText> : null}
    </ListRow>
  );
}
