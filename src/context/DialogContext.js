import { createContext, useContext } from "react";

export const DialogContext = createContext(null);

/**
 * `show({ title, holdsTyping }, (close) => element)` puts an element in the app's one dialog. It
 * resolves to what is passed to `close`, or to undefined when the user dismisses it.
 */
export const useShowDialog = () => useContext(DialogContext);
