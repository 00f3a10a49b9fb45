import { Pressable } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useSinglePress } from "./useSinglePress.js";

/** The base of every control: it has a role, shows that it was pressed, and ignores a double tap. */
export function Tappable({
  role = "button",
  style,
  onPress,
  disabled,
  exclusive,
  repeats,
  isOpen,
  ...props
}) {
  const { sheet } = useAppearance();
  const press = useSinglePress(onPress, { exclusive, repeats });

  // In a browser only buttons answer the space bar by themselves.
  const pressOnSpace = (event) => {
    if (role === "button" || event.key !== " ") return;
    event.preventDefault();
    press();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      aria-current={isOpen || undefined}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [
        style,
        isOpen && sheet.chosen,
        pressed && sheet.pressed,
        disabled && sheet.dimmed,
      ]}
      {...props}
    />
  );
}
