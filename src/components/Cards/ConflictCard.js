import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useHouse } from "../../context/HouseContext.js";
import {
  CONFLICT_ADVICE,
  conflictPlaces,
  conflictText,
  otherBreakersText,
} from "../../rules/evidence/conflictText.js";
import { subjectText } from "../../rules/evidence/historyText.js";
import { lostPower, stayedOn } from "../../rules/evidence/observations.js";
import { RESULT_NAMES } from "../../rules/evidence/statusText.js";
import { momentText } from "../../rules/text/dates.js";
import { Button, SquareButton } from "../Common/Buttons.js";
import { ConflictPill } from "../Common/Pills.js";
import { Card } from "../Common/Surfaces.js";
import { BodyText, QuietText } from "../Common/Texts.js";
import { useStartWalkdown } from "../Walkdown/useStartWalkdown.js";
import { useDeleteObservation } from "./useDeleteObservation.js";

const MOST_PER_SIDE = 3;

function Sighting({ observation, disputed }) {
  const { sheet } = useAppearance();
  const subject = subjectText(useHouse(), observation);
  const deletion = useDeleteObservation(observation);
  return (
    <View style={sheet.sighting}>
      <View style={sheet.spreadTight}>
        <BodyText kind="label">{RESULT_NAMES[observation.result]}</BodyText>
        {disputed && <SquareButton {...deletion} />}
      </View>
      {(!disputed || subject !== observation.subjectName) && (
        <BodyText kind="detail">{subject}</BodyText>
      )}
      <BodyText kind="fine" tone="quiet">
        {momentText(observation.observedAt)}
      </BodyText>
      {observation.note ? <BodyText kind="detail">{`“${observation.note}”`}</BodyText> : null}
    </View>
  );
}

function Side({ observations, disputed }) {
  const { sheet } = useAppearance();
  const hidden = observations.length - MOST_PER_SIDE;
  return (
    <View style={sheet.conflictSide}>
      {observations.slice(0, MOST_PER_SIDE).map((observation) => (
        <Sighting key={observation.id} observation={observation} disputed={disputed} />
      ))}
      <QuietText>{hidden > 0 && `${hidden} more in the history`}</QuietText>
    </View>
  );
}

/** One conflict in a householder's words. A shared room is normal, so it offers no deleting. */
export function ConflictCard({ circuit, conflict }) {
  const { sheet } = useAppearance();
  const house = useHouse();
  const startWalkdown = useStartWalkdown();
  const { reason, observations } = conflict;
  const disputed = reason === "disagree";

  const otherBreakers = !disputed && otherBreakersText(house, conflict);

  const [{ fixtureId, areaText }] = observations;
  const subject = fixtureId ? { fixtureId } : { areaText };
  const ticks = !fixtureId || house.fixtureById.has(fixtureId) ? [subject] : [];

  return (
    <Card
      testID="conflict"
      title={conflictPlaces(house, conflict)}
      corner={<ConflictPill reason={reason} />}
    >
      <BodyText kind="strong">{conflictText(conflict)}</BodyText>
      {otherBreakers ? <BodyText>{otherBreakers}</BodyText> : null}
      <View style={sheet.sideBySide}>
        <Side observations={observations.filter(lostPower)} disputed={disputed} />
        <Side observations={observations.filter(stayedOn)} disputed={disputed} />
      </View>
      <BodyText kind="detail">{CONFLICT_ADVICE[reason]}</BodyText>
      {disputed && (
        <>
          <QuietText>Both stay on record until you delete one.</QuietText>
          <Button
            label="Test again"
            onPress={() => startWalkdown({ circuitId: circuit.id, ticks })}
          />
        </>
      )}
    </Card>
  );
}
