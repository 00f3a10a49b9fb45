import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

// A file is `{ name, type, bytes }`. Sending one resolves to `{ saved, message }`, or to null on
// cancel. `saved` is true only when the file is known to be stored.

const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];
const SHARED_FOLDER = "Shared";
const CACHE_FOLDERS = ["DocumentPicker", "Print", SHARED_FOLDER];

// In points. Without textZoom Android would apply the phone's text size to the page.
const LETTER_PAGE = { width: 612, height: 792, textZoom: 100 };

function discard(entry) {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // This must not hide the outcome of the work itself, and clearCachedCopies tries again.
  }
}

/** Removes what a share, or an app that was ended midway, left behind. */
export function clearCachedCopies() {
  for (const name of CACHE_FOLDERS) discard(new Directory(Paths.cache, name));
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
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  discard(folder);
  folder.create();
  try {
    await shareAsync((await writeInto(folder, file)).uri, { mimeType: file.type });
  } finally {
    // On Android the other app may still be reading, so the copy waits for clearCachedCopies.
    if (Platform.OS === "ios") discard(folder);
  }
  return {
    saved: false,
    message: "This app cannot tell whether a shared file arrived. Check where you sent it.",
  };
}

/** Prints `{ name, html }` to a PDF and hands it to `send`, which is saveFile or shareFile. */
export async function sendPdf({ name, html }, send) {
  const printed = new File((await printToFileAsync({ html, ...LETTER_PAGE })).uri);
  const bytes = await printed.bytes().finally(() => discard(printed));
  return send({ name, type: "application/pdf", bytes });
}
