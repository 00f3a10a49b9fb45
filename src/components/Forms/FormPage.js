import { Page } from "../Common/Page.js";
import { ErrorNotice } from "../Common/Surfaces.js";
import { useDiscardGuard } from "./useRecordForm.js";

/** A Page for a form of useRecordForm. A refused save is said beside the buttons, always in view. */
export function FormPage({ form, footer, ...page }) {
  useDiscardGuard(form);
  const message =
    form.failure ?? (form.hasFieldErrors && "Not saved. See the note under the field.");
  return (
    <Page
      {...page}
      footer={
        <>
          <ErrorNotice message={message} />
          {footer}
        </>
      }
    />
  );
}
