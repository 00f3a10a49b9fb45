import { chromium } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** CHROMIUM_PATH, else the first Chromium on PATH, else Playwright's own; undefined without any. */
export const findChromium = () =>
  [
    process.env.CHROMIUM_PATH,
    ...process.env.PATH.split(path.delimiter).flatMap((folder) =>
      NAMES.map((name) => path.join(folder, name)),
    ),
    chromium.executablePath(),
  ].find((file) => file && existsSync(file));
