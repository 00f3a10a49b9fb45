import { useController } from "react-hook-form";

import { TickRow } from "../Common/Rows.js";
import { ChoiceBox } from "./ChoiceBox.js";
import { TextBox } from "./Inputs.js";

// Controls tied to a form of useRecordForm. `onEdit(value)` follows a change that the user made.

function useField({ form, name, onEdit, error }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const change = (value) => {
    field.onChange(value);
    onEdit?.(value);
  };
  return {
    value: field.value,
    attach: field.ref,
    change,
    error: error ?? fieldState.error?.message,
  };
}

export function TextField({ form, name, onEdit, error, ...props }) {
  const { value, attach, change, error: shown } = useField({ form, name, onEdit, error });
  return <TextBox ref={attach} value={value} onChangeText={change} error={shown} {...props} />;
}

export function ChoiceField({ form, name, onEdit, ...props }) {
  const { value, change, error } = useField({ form, name, onEdit });
  return <ChoiceBox value={value} onChange={change} error={error} {...props} />;
}

export function TickField({ form, name, onEdit, ...props }) {
  const { value, change } = useField({ form, name, onEdit });
  return <TickRow ticked={value} onPress={() => change(!value)} {...props} />;
}

/** A stored number as a field's text. */
export const asTyped = (number) => String(number ?? "");
