import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useForm } from "react-hook-form";

import { InputError } from "../../rules/records/inputError.js";
import { failureText } from "../Common/failureText.js";
import { useDialogs } from "../Common/useDialogs.js";

/**
 * A form whose rules are the service's. `submit(save)` calls `save(values)`, puts an InputError's
 * messages beside their fields and any other failure in `failure`, and keeps what was typed.
 * With `isStored`, fields that the user has not touched follow the record as it changes elsewhere,
 * so that saving cannot put old values back.
 */
export function useRecordForm(defaultValues, { isStored } = {}) {
  const form = useForm({
    defaultValues,
    values: isStored ? defaultValues : undefined,
    resetOptions: isStored ? { keepDirtyValues: true } : undefined,
  });
  const saving = useRef(false);
  // Reading dirtyFields is what makes the form track them.
  const { errors, dirtyFields } = form.formState;

  function showFailure(error) {
    const fields = error instanceof InputError ? Object.entries(error.fields) : [];
    const own = fields.filter(([name]) => name in defaultValues);
    own.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (own.length === 0) form.setError("root.save", { message: failureText(error) });
  }

  async function submit(save) {
    saving.current = true;
    await form.handleSubmit(save)().catch(showFailure);
    saving.current = false;
  }

  return {
    ...form,
    submit,
    isDirty: Object.keys(dirtyFields).length > 0,
    isSaving: () => saving.current,
    failure: errors.root?.save?.message,
    hasFieldErrors: Object.keys(errors).some((name) => name !== "root"),
  };
}

/** Asks before a screen is left with changes that are not saved. */
export function useDiscardGuard(form) {
  const navigation = useNavigation();
  const { ask } = useDialogs();
  usePreventRemove(form.isDirty, async ({ data }) => {
    const question = {
      title: "Discard your changes?",
      confirm: "Discard",
      cancel: "Keep editing",
      kind: "destructive",
    };
    if (form.isSaving() || (await ask(question))) navigation.dispatch(data.action);
  });
}
