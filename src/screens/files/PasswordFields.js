import { useState } from "react";
import { Platform } from "react-native";

import { TickRow } from "../../components/Common/Rows.js";
import { TextField } from "../../components/Forms/Fields.js";

// An ordinary keyboard would curl a password's quotes on iOS, and learn it as a word on Android.
const PLAIN_KEYBOARD = Platform.select({ ios: "ascii-capable", android: "visible-password" });

/** `fields` are each TextField's own props. One tick shows them all. */
export function PasswordFields({ form, fields }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <>
      {fields.map((field) => (
        <TextField
          key={field.name}
          form={form}
          secureTextEntry={!isShown}
          keyboardType={isShown ? PLAIN_KEYBOARD : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          {...field}
        />
      ))}
      <TickRow title="Show password" ticked={isShown} onPress={() => setIsShown(!isShown)} />
    </>
  );
}
