// Redraws the app's PNG icons from src/assets/mark.svg.
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";

import { PALETTES } from "../src/styles/palettes.js";
import { findChromium } from "./support/chromium.js";

const { brandFill } = PALETTES.light;
const ICONS = [
  { name: "icon", size: 1024, zoom: 1.25, ground: brandFill },
  // Android's adaptive icon and both splash screens add their own ground, and crop to a circle.
  { name: "mark", size: 1024, zoom: 0.9, ground: "transparent" },
  { name: "favicon", size: 48, zoom: 1.5, ground: brandFill },
];

const mark = readFileSync("src/assets/mark.svg", "utf8");
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, zoom, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:${ground}"><div style="scale:${zoom}">${mark}</div>`,
  );
  await page.screenshot({
    path: `src/assets/${name}.png`,
    omitBackground: ground === "transparent",
  });
}
await browser.close();
