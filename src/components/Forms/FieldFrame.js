import { View } from "react-native";

import { useLook } from "../../context/LookContext.js";
import { Aside, Words } from "../Common/Words.js";

/** A field's label above it and its error or hint below. `beside` is a field that shares both. */
export function FieldFrame({ label, hint, error, beside, children }) {
  const { sheet } = useLook();
  return (
    <View style={sheet.field}>
      <View style={sheet.sideBySide}>
        <View style={[sheet.half, sheet.field]}>
          <Words aria-hidden kind="label">
            {label}
          </Words>
          {children}
        </View>
        {beside ? <View style={sheet.half}>{beside}</View> : null}
      </View>
      {error ? (
        <Words role="alert" kind="label" tone="bad">
          {error}
        </Words>
      ) : (
        <Aside>{hint}</Aside>
      )}
    </View>
  );
}
