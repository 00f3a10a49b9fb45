import { Pressable } from "react-native";

import { useLook } from "../../context/LookContext.js";

/** The base of every control: it has a role and shows that it was pressed. */
export function Tappable({ role = "button", style, onPress, disabled, ...props }) {
  const { sheet } = useLook();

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
