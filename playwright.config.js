import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/support/chromium.js";

export default defineConfig({
  testDir: "tests/browser",
  globalSetup: "./tests/browser/support/serveBuild.js",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
});
