import { useMemo } from "react";

import { useShowDialog } from "../../context/DialogContext.js";
import { Button, ButtonRow } from "./Buttons.js";
import { failureText } from "./failureText.js";
import { ListRow } from "./Rows.js";
import { BodyText, Heading } from "./Texts.js";

function Question({ title, message, confirm, cancel = "Cancel", kind = "main", close }) {
  return (
    <>
      <Heading>{title}</Heading>
      {message ? <BodyText>{message}</BodyText> : null}
      <ButtonRow>
        <Button label={cancel} onPress={() => close(false)} />
        {confirm && <Button label={confirm} kind={kind} onPress={() => close(true)} />}
      </ButtonRow>
    </>
  );
}

function Menu({ title, items, close }) {
  return (
    <>
      <Heading>{title}</Heading>
      {items.filter(Boolean).map((item) => (
        <ListRow key={item.label} title={item.label} icon={item.icon} onPress={() => close(item)} />
      ))}
      <Button label="Close" onPress={() => close()} />
    </>
  );
}

export function useDialogs() {
  const show = useShowDialog();
  return useMemo(() => {
    /** Resolves to true when the user picks `confirm`. */
    const ask = (question) =>
      show({ title: question.title }, (close) => <Question {...question} close={close} />);

    /** Runs a write that has no form. A failure is shown; resolves to whether it worked. */
    async function attempt(work) {
      try {
        await work();
        return true;
      } catch (error) {
        ask({ title: "Not saved", message: failureText(error), cancel: "OK" });
        return false;
      }
    }

    return {
      ask,
      attempt,
      confirmDelete: async ({ title, message, remove }) =>
        (await ask({ title, message, confirm: "Delete", kind: "destructive" })) && attempt(remove),
      async chooseFrom(title, items) {
        const item = await show({ title }, (close) => (
          <Menu title={title} items={items} close={close} />
        ));
        item?.onPress();
      },
    };
  }, [show]);
}
