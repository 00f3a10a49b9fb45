import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useShowDialog } from "../../context/DialogContext.js";
import { Button } from "../Common/Buttons.js";
import { Icon } from "../Common/Icon.js";
import { Tappable } from "../Common/Tappable.js";
import { BodyText, Heading } from "../Common/Texts.js";
import { FieldFrame } from "./FieldFrame.js";

function OptionPicker({ label, options, value, onChange, style }) {
  const { sheet, palette } = useAppearance();
  const { fontFamily, fontSize } = sheet.body;
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(value)}
      // By index: browsers hand the value back as text, and phones as it was given.
      onValueChange={(_, index) => options[index].value !== value && onChange(options[index].value)}
      dropdownIconColor={palette.brand}
      itemStyle={{ color: palette.ink, fontFamily }}
      style={style && [{ fontFamily, fontSize }, style]}
    >
      {options.map((option) => (
        <Picker.Item
          key={String(option.value)}
          label={option.label}
          value={String(option.value)}
          style={Platform.OS === "android" ? { fontFamily, fontSize } : undefined}
        />
      ))}
    </Picker>
  );
}

function Wheel({ title, options, value, close }) {
  const [turnedTo, setTurnedTo] = useState(value);
  return (
    <>
      <Heading>{title}</Heading>
      <OptionPicker label={title} options={options} value={turnedTo} onChange={setTurnedTo} />
      <Button label="Choose" kind="main" onPress={() => close({ value: turnedTo })} />
    </>
  );
}

// iOS draws the picker as a tall wheel, so there it opens in the dialog.
function WheelOpener({ label, options, value, onChange, style }) {
  const { sheet } = useAppearance();
  const show = useShowDialog();
  const text = options.find((option) => option.value === value)?.label;
  const open = async () => {
    const choice = await show({ title: label }, (close) => (
      <Wheel title={label} options={options} value={value} close={close} />
    ));
    if (choice && choice.value !== value) onChange(choice.value);
  };
  return (
    <Tappable aria-label={label} aria-valuetext={text} style={[style, sheet.inline]} onPress={open}>
      <BodyText style={sheet.grow}>{text}</BodyText>
      <Icon name="chevron-down" />
    </Tappable>
  );
}

/** One choice among `options`, each `{ value, label }`. */
export function ChoiceBox({ hint, error, ...choice }) {
  const { sheet } = useAppearance();
  const frame = [sheet.input, error && sheet.invalid];
  return (
    <FieldFrame label={choice.label} hint={hint} error={error}>
      {Platform.OS === "ios" ? (
        <WheelOpener {...choice} style={frame} />
      ) : (
        <View style={[frame, sheet.pickerFrame]}>
          <OptionPicker {...choice} style={sheet.picker} />
        </View>
      )}
    </FieldFrame>
  );
}

/** Options from an object of labels by value. */
export const optionsFrom = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
