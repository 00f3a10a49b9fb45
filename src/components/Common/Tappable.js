import { Pressable } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";

/** The base of every control: it has a role and shows that it was pressed. */
export function Tappable({ role = "button", style, onPress, disabled, ...props }) {
  const { sheet } = useAppearance();

  // In a browser only buttons answer the space bar by themselves.
  const pressOnSpace = (event) => {
    if (role === "button" || event.key !== " ") return;
    event.preventDefault();
    onPress();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, pressed && sheet.pressed, disabled && sheet.dimmed]}
      {...props}
    />
  );
}
