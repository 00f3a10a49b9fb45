import { openMemoryConnection } from "../../../scripts/support/memoryConnection.js";
import { openDatabase } from "../../../src/database/database.js";

// expo-sqlite keeps a pool of files in the browser's private file system. Each starts with a
// header that names the database in it. Tests swap the bytes after that, so the app needs no hooks.

/** Runs in the page: returns the stored database as base64, after writing `replacement` if given. */
async function swapStoredBytes(replacement) {
  const HEADER_BYTES = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const handle of pool.values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).includes("breaker-mapper.db\0")) continue;
    if (!replacement) {
      const reader = new FileReader();
      reader.readAsDataURL(file.slice(HEADER_BYTES));
      await new Promise((resolve) => (reader.onload = resolve));
      return reader.result.split(",")[1];
    }
    const header = await file.slice(0, HEADER_BYTES).arrayBuffer();
    const bytes = Uint8Array.from(atob(replacement), (character) => character.charCodeAt(0));
    const writer = await handle.createWritable();
    await writer.write(new Blob([header, bytes]));
    return writer.close();
  }
  throw new Error("The app has not created its database yet.");
}

/** Leaves the app for a plain file at its address, and waits until it has let go of its files. */
async function withAppClosed(page, replacement) {
  await page.goto(new URL("metadata.json", page.url()).href);
  for (let triesLeft = 50; ; triesLeft -= 1) {
    try {
      return await page.evaluate(swapStoredBytes, replacement);
    } catch (error) {
      if (triesLeft === 0) throw error;
      await page.waitForTimeout(100);
    }
  }
}

/** Both of these need a page on which the app has started, and leave the app closed. */
export const writeStoredBytes = (page, bytes) =>
  withAppClosed(page, Buffer.from(bytes).toString("base64"));

export const readStoredBytes = async (page) =>
  Buffer.from(await withAppClosed(page, null), "base64");

export const readStoredDatabase = async (page) =>
  openDatabase(await openMemoryConnection(await readStoredBytes(page)));
