#!/usr/bin/env node
import { fileURLToPath } from "node:url";

import { serve } from "../scripts/support/serve.js";

// A browser keeps the records per address, so the default port must not change.
const DEFAULT_PORT = 8120;

try {
  const folder = fileURLToPath(new URL("../dist", import.meta.url));
  const { address } = await serve(folder, Number(process.env.PORT || DEFAULT_PORT));
  console.log(`Breaker Mapper is at ${address}`);
} catch (error) {
  const remedy =
    error.code === "ENOENT"
      ? "It is not built: run `npm run build`, or install it again with scripts allowed."
      : "Choose a free port with PORT.";
  console.error(`Cannot serve the app: ${error.message}\n${remedy}`);
  process.exitCode = 1;
}
