import { StyleSheet } from "react-native";

import { controlStyles } from "./controls.js";
import { drawingStyles } from "./drawings.js";
import { layoutStyles } from "./layout.js";
import { TONES } from "./palettes.js";
import { typography } from "./typography.js";
import { viewStyles } from "./views.js";
import { walkdownStyles } from "./walkdown.js";

const colourStyles = (palette) =>
  Object.fromEntries([
    ...[...TONES, "ink", "quiet", "onFill"].map((tone) => [
      `${tone}Text`,
      { color: palette[tone] },
    ]),
    ...TONES.map((tone) => [
      `${tone}Ground`,
      { backgroundColor: palette[`${tone}Tint`], borderColor: `${palette[tone]}55` },
    ]),
  ]);

export const buildSheet = (palette, textUnit) =>
  StyleSheet.create({
    ...typography(textUnit),
    ...colourStyles(palette),
    ...layoutStyles(palette),
    ...controlStyles(palette),
    ...drawingStyles(palette),
    ...walkdownStyles(palette),
    ...viewStyles(palette),
  });
