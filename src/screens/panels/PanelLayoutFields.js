import { useWatch } from "react-hook-form";

import { optionsFrom } from "../../components/Forms/ChoiceBox.js";
import { ChoiceField, TickField } from "../../components/Forms/Fields.js";
import { testedAndRedrawn } from "../../rules/evidence/progress.js";
import { NUMBERINGS } from "../../rules/panel/numbering.js";
import { typedNumber } from "../../rules/records/measures.js";
import { countOf } from "../../rules/text/text.js";

const TESTED_BY_OPTIONS = [
  { value: "", label: "Choose…" },
  { value: "number", label: "By the number on the panel" },
  { value: "place", label: "By position, or not sure" },
];

/** Numbering and mounting. Where they would redraw tested breakers of `panel`, it asks about those. */
export function PanelLayoutFields({ form, panel, onEdit }) {
  const [slots, numbering, upsideDown] = useWatch({
    control: form.control,
    name: ["slotCount", "numbering", "upsideDown"],
  });
  const slotCount = typedNumber(slots) || panel?.slotCount;
  const redrawn = panel ? testedAndRedrawn(panel, { slotCount, numbering, upsideDown }) : [];
  return (
    <>
      <ChoiceField
        form={form}
        name="numbering"
        label="Numbering"
        options={optionsFrom(NUMBERINGS)}
        hint="The numbers along the column that starts with 1."
        onEdit={onEdit}
      />
      <TickField
        form={form}
        name="upsideDown"
        title="Mounted upside down"
        detail="Slot 1 is at the bottom right."
        onEdit={onEdit}
      />
      {redrawn.length > 0 && (
        <ChoiceField
          form={form}
          name="testedBy"
          label="How did you find the breakers that you tested?"
          options={TESTED_BY_OPTIONS}
          hint={`This draws ${countOf(redrawn.length, "tested breaker")} in another place. Tests made by position will count as old, and so will those of a breaker whose numbers change.`}
        />
      )}
    </>
  );
}
