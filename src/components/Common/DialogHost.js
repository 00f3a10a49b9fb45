import { useCallback, useRef, useState } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance } from "../../context/AppearanceContext.js";
import { DialogContext } from "../../context/DialogContext.js";
import { useSinglePress } from "./useSinglePress.js";

/** The app's one Modal, since iOS cannot present a second while the first is showing or leaving. */
export function DialogHost({ children }) {
  const { sheet } = useAppearance();
  const insets = useSafeAreaInsets();
  const [dialogs, setDialogs] = useState([]);
  const count = useRef(0);

  const show = useCallback(
    ({ title, holdsTyping }, render) =>
      new Promise((resolve) => {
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
      {children}
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={["portrait", "landscape"]}
        visible={Boolean(dialog)}
        aria-label={dialog?.title}
        onRequestClose={dismiss}
      >
        {dialog && (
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
        )}
      </Modal>
    </DialogContext>
  );
}
