import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useSpokenAlert } from "../../device/screenReader";
import { BodyText, QuietText } from "../Common/Texts.js";

/** A field's label above it and its error or hint below. `beside` is a field that shares both. */
export function FieldFrame({ label, hint, error, beside, children }) {
  const { sheet } = useAppearance();
  useSpokenAlert(error);
  return (
    <View style={sheet.field}>
      <View style={sheet.sideBySide}>
        <View style={[sheet.half, sheet.field]}>
          <BodyText aria-hidden kind="label">
            {label}
          </BodyText>
          {children}
        </View>
        {beside ? <View style={sheet.half}>{beside}</View> : null}
      </View>
      {error ? (
        <BodyText role="alert" kind="label" tone="bad">
          {error}
        </BodyText>
      ) : (
        <QuietText>{hint}</QuietText>
      )}
    </View>
  );
}
