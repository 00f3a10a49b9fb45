import { View } from "react-native";

import { useHouse } from "../../context/HouseContext.js";
import { useLook } from "../../context/LookContext.js";
import { lostPower, stayedOn } from "../../rules/evidence.js";
import {
  CONFLICT_ADVICE,
  conflictPlaces,
  conflictText,
  momentText,
  RESULT_NAMES,
  subjectText,
} from "../../rules/evidenceWords.js";
import { Button, IconButton } from "../Common/Buttons.js";
import { StatusPill } from "../Common/Pills.js";
import { Card } from "../Common/Surfaces.js";
import { Aside, Words } from "../Common/Words.js";
import { useStartWalkdown } from "../Walkdown/useStartWalkdown.js";
import { useDeleteObservation } from "./useDeleteObservation.js";

const MOST_PER_SIDE = 3;

function Sighting({ observation, disputed }) {
  const { sheet } = useLook();
  const subject = subjectText(useHouse(), observation);
  const deletion = useDeleteObservation(observation);
  return (
    <View style={sheet.sighting}>
      <View style={sheet.spreadTight}>
        <Words kind="label">{RESULT_NAMES[observation.result]}</Words>
        {disputed && <IconButton {...deletion} />}
      </View>
      {(!disputed || subject !== observation.subjectName) && <Words kind="detail">{subject}</Words>}
      <Words kind="fine" tone="quiet">
        {momentText(observation.observedAt)}
      </Words>
    </View>
  );
}

function Side({ observations, disputed }) {
  const { sheet } = useLook();
  const hidden = observations.length - MOST_PER_SIDE;
  return (
    <View style={sheet.conflictSide}>
      {observations.slice(0, MOST_PER_SIDE).map((observation) => (
        <Sighting key={observation.id} observation={observation} disputed={disputed} />
      ))}
      <Aside>{hidden > 0 && `${hidden} more in the history`}</Aside>
    </View>
  );
}

/** One conflict in a householder's words. A shared room is normal, so it offers no deleting. */
export function ConflictCard({ circuit, conflict }) {
  const { sheet } = useLook();
  const house = useHouse();
  const startWalkdown = useStartWalkdown();
  const { reason, observations } = conflict;
  const disputed = reason === "disagree";

  const [{ fixtureId, areaText }] = observations;
  const subject = fixtureId ? { fixtureId } : { areaText };
  const ticks = !fixtureId || house.fixtureById.has(fixtureId) ? [subject] : [];

  return (
    <Card
      testID="conflict"
      title={conflictPlaces(house, conflict)}
      corner={<StatusPill status="conflict" />}
    >
      <Words kind="strong">
        {disputed ? conflictText(conflict) : `Shared room: ${conflictText(conflict)}`}
      </Words>
      <View style={sheet.sideBySide}>
        <Side observations={observations.filter(lostPower)} disputed={disputed} />
        <Side observations={observations.filter(stayedOn)} disputed={disputed} />
      </View>
      <Words kind="detail">{CONFLICT_ADVICE[reason]}</Words>
      {disputed && (
        <>
          <Aside>Both stay on record until you delete one.</Aside>
          <Button
            label="Test again"
            onPress={() => startWalkdown({ circuitId: circuit.id, ticks })}
          />
        </>
      )}
    </Card>
  );
}
