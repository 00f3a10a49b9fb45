import { useShowDialog } from "../../context/DialogContext.js";
import { Button, ButtonRow } from "../Common/Buttons.js";
import { ErrorNotice } from "../Common/Surfaces.js";
import { BodyText, Heading } from "../Common/Texts.js";
import { TextField } from "./Fields.js";
import { useRecordForm } from "./useRecordForm.js";

function NameForm({
  title,
  message,
  field,
  name = "",
  suggestions,
  confirm = "Save",
  kind = "main",
  save,
  close,
}) {
  const form = useRecordForm({ name });
  const submit = () => form.submit(async (values) => close((await save(values.name)) ?? true));
  return (
    <>
      <Heading>{title}</Heading>
      {message ? <BodyText>{message}</BodyText> : null}
      <TextField
        form={form}
        name="name"
        label={field}
        suggestions={suggestions}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorNotice message={form.failure} />
      <ButtonRow>
        <Button label="Cancel" onPress={() => close()} />
        <Button label={confirm} kind={kind} onPress={submit} />
      </ButtonRow>
    </>
  );
}

/**
 * `askName({ title, field, save })` asks for one name, and stays open until `save(name)` accepts it.
 * Resolves to what `save` returned, or to undefined if the user cancelled.
 */
export function useAskName() {
  const show = useShowDialog();
  return (question) =>
    show({ title: question.title, holdsTyping: true }, (close) => (
      <NameForm {...question} close={close} />
    ));
}
