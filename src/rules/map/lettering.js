import { letteringOf } from "../text/wrapping.js";

// SVG text neither wraps nor measures itself alike on each platform, so widths are estimated.
// These are in ems, and a little generous for the app's font.
const WIDTHS = [
  [/[ .,:;'’!|/()fijlrtI1]/, 0.36],
  [/[mwMW@%]/, 0.92],
  [/[A-Z0-9&#]/, 0.68],
  [/[ -\u052F]/, 0.57],
  [/[^]/, 1.1],
];

export const { textWidth, wrapText, shortened } = letteringOf(WIDTHS);
