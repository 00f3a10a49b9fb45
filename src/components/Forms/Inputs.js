import { TextInput, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { matchingNames } from "../../rules/rooms/suggestions.js";
import { Chip } from "../Common/Buttons.js";
import { useSinglePress } from "../Common/useSinglePress.js";
import { FieldFrame } from "./FieldFrame.js";

function Input({ label, invalid, onSubmitEditing, ...props }) {
  const submit = useSinglePress(onSubmitEditing, { exclusive: true });
  const { sheet, palette } = useAppearance();
  // Without a line height: iOS sets single-line text off centre when it has one.
  const { fontFamily, fontSize } = sheet.body;
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      onSubmitEditing={onSubmitEditing && submit}
      // A multiline input grows, or iOS would scroll it and leave the page behind the keyboard.
      scrollEnabled={!props.multiline}
      placeholderTextColor={palette.quiet}
      style={[
        { fontFamily, fontSize },
        sheet.input,
        props.multiline && sheet.tallInput,
        invalid && sheet.invalid,
      ]}
      {...props}
    />
  );
}

/** `suggestions` are names to offer under the input as the user types. */
export function TextBox({ label, hint, error, beside, suggestions, ...props }) {
  const { sheet } = useAppearance();
  const offered = suggestions ? matchingNames(suggestions, props.value) : [];
  return (
    <View style={sheet.field}>
      <FieldFrame label={label} hint={hint} error={error} beside={beside}>
        <Input label={label} invalid={Boolean(error)} {...props} />
      </FieldFrame>
      {offered.length > 0 && (
        <View role="group" aria-label="Suggestions" style={sheet.wrap}>
          {offered.map((name) => (
            <Chip key={name} label={name} onPress={() => props.onChangeText(name)} />
          ))}
        </View>
      )}
    </View>
  );
}

export function SearchBox({ label, ...props }) {
  return (
    <Input
      label={label}
      placeholder={label}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
