import { useState } from "react";

import { Button } from "../../components/Common/Buttons.js";
import { TickRow } from "../../components/Common/Rows.js";
import { Card } from "../../components/Common/Surfaces.js";
import { QuietText } from "../../components/Common/Texts.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { toggled } from "../../rules/collections.js";
import { shortName, UNLABELLED } from "../../rules/panel/circuitText.js";
import { countOf, dotted } from "../../rules/text/text.js";
import { relabelCircuits } from "../../services/labels.js";

/** Every label that the evidence would change, each ticked, and accepted together. */
export function BetterLabels({ offers }) {
  const db = useDatabase();
  const house = useHouse();
  const { attempt } = useDialogs();
  const [declinedIds, setDeclinedIds] = useState([]);
  const accepted = offers.filter(({ id }) => !declinedIds.includes(id));
  return (
    <Card title="Better labels">
      <QuietText>From what lost power. Old labels are kept in the notes.</QuietText>
      {offers.map(({ id, label, circuit }) => (
        <TickRow
          key={id}
          title={dotted(shortName(house, circuit), label)}
          detail={circuit.label === UNLABELLED ? UNLABELLED : `In place of “${circuit.label}”`}
          ticked={!declinedIds.includes(id)}
          onPress={() => setDeclinedIds(toggled(declinedIds, id))}
        />
      ))}
      <Button
        label={`Accept ${countOf(accepted.length, "label")}`}
        icon="tag"
        disabled={accepted.length === 0}
        onPress={() => attempt(() => relabelCircuits(db, accepted))}
      />
    </Card>
  );
}
