import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { fileError } from "../formats/fileError.js";

// A file is `{ name, type, bytes }`. Sending one resolves to `{ saved, message }`, or to null on
// cancel. `saved` is true only when the file is known to be stored.

const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];
const SHARED_FOLDER = "Shared";
const WORKING_FOLDERS = ["DocumentPicker", "Print"];

// On Android the other app reads a shared file when it likes: an upload may wait for a network.
const SHARED_COPY_LIFE_MS = 24 * 60 * 60 * 1000;

const sharedCopies = () => new Directory(Paths.cache, SHARED_FOLDER);

function discard(entry) {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // This must not hide the outcome of the work itself, and clearCachedCopies tries again.
  }
}

/** Each shared copy is in a folder that is named after the time of its share. */
const mayStillBeRead = ({ name }) => Math.abs(Date.now() - Number(name)) < SHARED_COPY_LIFE_MS;

/** Removes what old shares, or an app that was ended midway, left behind. */
export function clearCachedCopies() {
  for (const name of WORKING_FOLDERS) discard(new Directory(Paths.cache, name));
  const copies = sharedCopies().exists ? sharedCopies().list() : [];
  for (const copy of copies) if (!mayStillBeRead(copy)) discard(copy);
}

/** The document picker's copy of a file. */
export function openPicked({ uri }) {
  const copy = new File(uri);
  return { size: copy.size, bytes: () => copy.bytes(), release: () => discard(copy) };
}

/** iOS can fail a write without an error, so the file is read back. */
async function writeInto(folder, { name, type, bytes }) {
  const file = folder.createFile(name, type);
  try {
    file.write(bytes);
    const written = await file.bytes();
    if (written.length !== bytes.length || written.some((byte, at) => byte !== bytes[at])) {
      throw new Error("The file was not written in full.");
    }
    return file;
  } catch (error) {
    discard(file);
    throw error;
  }
}

export async function saveFile(file) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (!CANCELLED.includes(error.code)) throw error;
  });
  if (!folder) return null;
  await writeInto(folder, file);
  return { saved: true, message: `Saved ${file.name}.` };
}

export async function shareFile(file) {
  const folder = new Directory(sharedCopies(), String(Date.now()));
  for (const level of [sharedCopies(), folder]) level.create({ idempotent: true });
  try {
    await shareAsync((await writeInto(folder, file)).uri, { mimeType: file.type });
  } finally {
    // Only iOS waits for the other app to take the file.
    if (Platform.OS === "ios") discard(folder);
  }
  return {
    saved: false,
    message: "This app cannot tell whether a shared file arrived. Check where you sent it.",
  };
}

// In points. iOS takes its margins from here and Android from the page's CSS. Without textZoom
// Android would apply the phone's text size to the page.
const letterPages = ({ html, margin }) => ({
  html,
  width: 612,
  height: 792,
  margins: { top: margin, right: margin, bottom: margin, left: margin },
  textZoom: 100,
});

/** Makes a PDF of a document of formats/paper and hands it to `send`: saveFile or shareFile. */
export async function sendPdf(document, send) {
  const printed = new File((await printToFileAsync(letterPages(document))).uri);
  const bytes = await printed.bytes().finally(() => discard(printed));
  return send({ name: document.name, type: "application/pdf", bytes });
}

/** Opens the system's print dialog, which reports on the job itself. */
export async function printDocument(document) {
  await printAsync(letterPages(document)).catch((error) => {
    // That is how iOS reports a cancel.
    if (error.code === "ERR_PRINT_INCOMPLETE") return;
    throw fileError(
      `That could not be printed. Export a PDF under Files instead. (${error.message})`,
    );
  });
  return null;
}
