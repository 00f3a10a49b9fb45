import { Modal } from "react-native";

/** In a browser Modal holds the keyboard's focus, and closes on Escape. */
export function DialogLayer({ title, dialog, onDismiss, children }) {
  return (
    <>
      {children}
      <Modal transparent visible={Boolean(dialog)} aria-label={title} onRequestClose={onDismiss}>
        {dialog}
      </Modal>
    </>
  );
}
