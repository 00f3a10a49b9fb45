import { Button } from "../../components/Common/Buttons.js";
import { Card, Notice } from "../../components/Common/Surfaces.js";
import { ChoiceBox } from "../../components/Forms/ChoiceBox.js";
import { SERVICE_OPTIONS } from "../../rules/panel/voltage.js";
import { LIMITS } from "../../rules/records/limits.js";

const SLOT_OPTIONS = Array.from({ length: LIMITS.slots / 2 }, (_, row) => ({
  value: 2 * (row + 1),
  label: String(2 * (row + 1)),
}));

/** What a worksheet cannot say about a panel. `onChange` gets `{ slotCount, serviceType }`. */
export function NewPanelCard({ panel: { name, slotCount, serviceType, slotsNeeded }, onChange }) {
  const change = (choice) => onChange({ slotCount, serviceType, ...choice });
  return (
    <Card title={name} role="group" aria-label={`Panel ${name}`}>
      <ChoiceBox
        label="Slots"
        options={SLOT_OPTIONS}
        value={slotCount}
        onChange={(count) => change({ slotCount: count })}
      />
      {slotsNeeded > slotCount && (
        <>
          <Notice tone="warn">{`Some rows need ${slotsNeeded} slots.`}</Notice>
          <Button
            label={`Use ${slotsNeeded} slots`}
            onPress={() => change({ slotCount: slotsNeeded })}
          />
        </>
      )}
      <ChoiceBox
        label="Service type"
        options={SERVICE_OPTIONS}
        value={serviceType}
        onChange={(type) => change({ serviceType: type })}
      />
    </Card>
  );
}
