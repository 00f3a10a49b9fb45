import { createContext, useContext, useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";

import { textUnit } from "../device/textSize";
import { PALETTES } from "../styles/palettes.js";
import { buildSheet } from "../styles/sheet.js";

const AppearanceContext = createContext(null);
const appearances = {};

const appearanceOf = (scheme) =>
  (appearances[scheme] ??= {
    scheme,
    palette: PALETTES[scheme],
    sheet: buildSheet(PALETTES[scheme], textUnit),
  });

/** `appearance` is "light" or "dark"; anything else follows the system. */
export function AppearanceProvider({ appearance, children }) {
  const chosen = appearance in PALETTES ? appearance : null;
  const system = useColorScheme() === "dark" ? "dark" : "light";

  // Keyboards and native pickers follow too. Browsers have no such call.
  useEffect(() => void Appearance.setColorScheme?.(chosen ?? "unspecified"), [chosen]);

  return <AppearanceContext value={appearanceOf(chosen ?? system)}>{children}</AppearanceContext>;
}

/** `{ scheme, palette, sheet }` */
export const useAppearance = () => useContext(AppearanceContext);
