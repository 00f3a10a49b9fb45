import { useState } from "react";

import { Button } from "../../../components/Common/Buttons.js";
import { Icon } from "../../../components/Common/Icon.js";
import { ListRow } from "../../../components/Common/Rows.js";
import { Card, Notice } from "../../../components/Common/Surfaces.js";
import { ChoiceBox, optionsFrom } from "../../../components/Forms/ChoiceBox.js";
import { TextBox } from "../../../components/Forms/Inputs.js";
import { newPanelText } from "../../../formats/worksheet/planText.js";
import { circuitTitle } from "../../../rules/panel/circuitText.js";
import { canFeed } from "../../../rules/panel/fit.js";
import { NUMBERINGS } from "../../../rules/panel/numbering.js";
import { SERVICE_OPTIONS } from "../../../rules/panel/voltage.js";
import { LIMITS } from "../../../rules/records/limits.js";
import { freeName } from "../../../rules/rooms/suggestions.js";

const SLOT_OPTIONS = Array.from({ length: LIMITS.slots / 2 }, (_, row) => ({
  value: 2 * (row + 1),
  label: String(2 * (row + 1)),
}));

const needsMoreSlots = ({ slotsNeeded, slotCount }) => slotsNeeded > slotCount;

function LayoutChoices({ panel, circuits, onChange }) {
  const feeders = circuits.filter((one) => one.panelId !== panel.id && canFeed(one, panel));
  const choice = (label, field, options) => (
    <ChoiceBox
      label={label}
      options={options}
      value={panel[field]}
      onChange={(value) => onChange({ [field]: value })}
    />
  );
  return (
    <>
      {feeders.length > 0 && (
        <ChoiceBox
          label="Fed by"
          hint={
            panel.feederIsGuess
              ? "A guess from that breaker’s label."
              : "For a sub-panel, the breaker that switches all of it off."
          }
          error={panel.feederProblem && `Not possible: ${panel.feederProblem}.`}
          options={[
            { value: "", label: "No breaker, or not known" },
            ...feeders.map((one) => ({ value: one.id, label: circuitTitle(one) })),
          ]}
          value={panel.feeder?.id ?? ""}
          onChange={(feederId) => onChange({ feederId })}
        />
      )}
      {choice("Slots", "slotCount", SLOT_OPTIONS)}
      {needsMoreSlots(panel) && (
        <>
          <Notice tone="warn">{`Some rows need ${panel.slotsNeeded} slots.`}</Notice>
          <Button
            label={`Use ${panel.slotsNeeded} slots`}
            onPress={() => onChange({ slotCount: panel.slotsNeeded })}
          />
        </>
      )}
      {choice("Service type", "serviceType", SERVICE_OPTIONS)}
      {choice("Numbering", "numbering", optionsFrom(NUMBERINGS))}
    </>
  );
}

/**
 * What a worksheet cannot say about one of a plan's `unsettledPanels`. `onChange` gets the fields of its
 * choice that changed. Unless it `startsOpen` it is one line until it is tapped.
 */
export function PanelChoices({ unsettled, savedPanels, circuits, startsOpen, onChange }) {
  const { key, nameInFile, name, choice, panel } = unsettled;
  const [isOpen, setIsOpen] = useState(startsOpen || needsMoreSlots(panel));
  const isOwn = panel.key === key;
  const joins = `Its rows go into ${panel.name}.`;
  if (!isOpen) {
    return (
      <ListRow
        title={nameInFile}
        detail={isOwn ? newPanelText(panel) : joins}
        end={<Icon name="chevron-down" />}
        onPress={() => setIsOpen(true)}
      />
    );
  }

  const isPicked = !panel.isNew && !choice.isTyped;
  return (
    <Card title={isOwn ? panel.name : nameInFile} role="group" aria-label={`Panel ${nameInFile}`}>
      {savedPanels.length > 0 && (
        <ChoiceBox
          label="Import as"
          options={[
            { value: "", label: "A new panel" },
            ...savedPanels.map((one) => ({
              value: one.name,
              label: `The saved panel ${one.name}`,
            })),
          ]}
          value={panel.isNew ? "" : panel.name}
          onChange={(saved) =>
            onChange({ name: saved || freeName(savedPanels, nameInFile), isTyped: false })
          }
        />
      )}
      {!isPicked && (
        <TextBox
          label="Panel name"
          hint={!isOwn && joins}
          maxLength={LIMITS.name}
          value={choice.name ?? name}
          onChangeText={(typed) => onChange({ name: typed, isTyped: true })}
        />
      )}
      {isOwn && <LayoutChoices panel={panel} circuits={circuits} onChange={onChange} />}
    </Card>
  );
}
