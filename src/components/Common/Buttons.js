import { createContext, useContext } from "react";
import { Text, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { Icon } from "./Icon.js";
import { memoControl } from "./memoControl.js";
import { Tappable } from "./Tappable.js";

const InRowContext = createContext(false);

const BUTTON_KINDS = {
  main: { style: "filled", tone: "onFill" },
  plain: { tone: "brand" },
  warning: { tone: "bad" },
  destructive: { style: "destructive", tone: "onFill" },
};

export const Button = memoControl(function Button({ label, kind = "plain", icon, ...props }) {
  const { sheet } = useAppearance();
  const { style, tone } = BUTTON_KINDS[kind];
  const inRow = useContext(InRowContext);
  return (
    <Tappable exclusive style={[sheet.button, sheet[style], inRow && sheet.buttonInRow]} {...props}>
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Text style={[sheet.strong, sheet[`${tone}Text`], sheet.centredText]}>{label}</Text>
    </Tappable>
  );
});

/** Buttons side by side, one above the other where they do not fit. */
export function ButtonRow({ children }) {
  const { sheet } = useAppearance();
  return (
    <View style={sheet.sideBySide}>
      <InRowContext value>{children}</InRowContext>
    </View>
  );
}

export const SquareButton = memoControl(function SquareButton({
  label,
  icon,
  tone,
  bare,
  ...props
}) {
  const { sheet } = useAppearance();
  return (
    <Tappable aria-label={label} style={[sheet.squareButton, !bare && sheet.tinted]} {...props}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
});

/** With `adds`, a suggestion that one tap creates. With `chosen` set, one of a radio group. */
export const Chip = memoControl(function Chip({
  label,
  adds,
  icon = adds && "plus",
  chosen,
  ...props
}) {
  const { sheet } = useAppearance();
  const tone = chosen ? "onFill" : "brand";
  return (
    <Tappable
      {...(adds && { "aria-label": `Add ${label}` })}
      {...(chosen !== undefined && { role: "radio", "aria-checked": chosen })}
      style={[sheet.chip, adds && sheet.tinted, chosen && sheet.filled]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text style={[sheet.label, sheet[`${tone}Text`]]}>{label}</Text>
    </Tappable>
  );
});
