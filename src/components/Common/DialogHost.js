import { useCallback, useRef, useState } from "react";
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext.js";
import { DialogContext } from "../../context/DialogContext.js";
import { DialogLayer } from "../../device/DialogLayer";
import { useSinglePress } from "./useSinglePress.js";

/** Shows the app's dialogs, one at a time. */
export function DialogHost({ children }) {
  const { sheet } = useAppearance();
  const insets = useSafeAreaInsets();
  const [dialogs, setDialogs] = useState([]);
  const count = useRef(0);

  const show = useCallback(
    ({ title, holdsTyping }, render) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        const key = (count.current += 1);
        const close = (answer) => {
          setDialogs((open) => open.filter((dialog) => dialog.key !== key));
          resolve(answer);
        };
        const dialog = { key, title, holdsTyping, close, element: render(close) };
        setDialogs((open) => [...open, dialog]);
      }),
    [],
  );

  const [dialog] = dialogs;
  const dismiss = () => dialog?.close(undefined);
  const tapBeside = useSinglePress(dismiss);
  // A stray tap beside a dialog must not throw away what was typed in it.
  const dismissesOnTap = !dialog?.holdsTyping;

  return (
    <DialogContext value={show}>
      <DialogLayer
        title={dialog?.title}
        onDismiss={dismiss}
        dialog={
          dialog && (
            <KeyboardAvoidingView key={dialog.key} behavior="padding" style={sheet.scrim}>
              <View
                style={sheet.overlay}
                onStartShouldSetResponder={() => dismissesOnTap}
                onResponderRelease={tapBeside}
              />
              <View style={[sheet.dialog, { paddingBottom: insets.bottom }]}>
                <ScrollView
                  contentContainerStyle={sheet.dialogBody}
                  keyboardShouldPersistTaps="handled"
                >
                  {dialog.element}
                </ScrollView>
              </View>
            </KeyboardAvoidingView>
          )
        }
      >
        {children}
      </DialogLayer>
    </DialogContext>
  );
}
