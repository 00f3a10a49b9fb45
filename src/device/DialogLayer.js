import { useEffect } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import { announce } from "./screenReader";

/**
 * Lays `dialog` over the app. It is no Modal: iOS can be left with an invisible one that blocks all
 * touches when one follows another, and in Android's an input gets focus but no keyboard.
 */
export function DialogLayer({ title, dialog, onDismiss, children }) {
  const isOpen = Boolean(dialog);

  useEffect(() => {
    if (!isOpen) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => listener.remove();
  }, [isOpen, onDismiss]);

  useEffect(() => void (title && announce(title)), [title]);

  return (
    <>
      <View collapsable={false} aria-hidden={isOpen} style={styles.app}>
        {children}
      </View>
      {isOpen && (
        <View
          aria-modal
          collapsable={false}
          onAccessibilityEscape={onDismiss}
          style={StyleSheet.absoluteFill}
        >
          {dialog}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
