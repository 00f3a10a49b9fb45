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
  console.error(`Cannot serve the app: ${error.message}\nChoose a free port with PORT.`);
  process.exitCode = 1;
}
