import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { NativeModules, Platform, TurboModuleRegistry } from "react-native";

// expo-file-system runs on the in-memory disk that it ships for Jest. The pickers, printer and share
// sheet are stand-ins that leave their files where the libraries' source says they do.

function folderAt(parent, name) {
  const folder = new Directory(parent, name);
  folder.create({ idempotent: true });
  return folder;
}

const filesBelow = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesBelow(entry)));

function put(folder, name, content) {
  const file = folder.createFile(name, null);
  file.write(new Uint8Array(Buffer.from(content)));
  return file;
}

const chosenFolder = () => folderAt(Paths.document, "chosen");

// Stands for the temporary folder in which iOS puts its own copy of a picked file.
const inbox = () => folderAt(Paths.document, "inbox");

export const savedFiles = () =>
  filesBelow(chosenFolder()).map((file) => ({
    name: file.name,
    bytes: Buffer.from(file.bytesSync()),
  }));

export const cachedCopies = () => [Paths.cache, inbox()].flatMap(filesBelow).map(({ uri }) => uri);

/** What the share sheet was given, read while it was open. */
export const shared = [];

/** What an app on Android finds if it reads the nth shared file only now. */
export const readSharedLate = (nth) => new File(shareAsync.mock.calls[nth][0]).bytesSync();

export function willCancelPrinting() {
  // Android resolves as soon as its dialog opens.
  if (Platform.OS === "android") return;
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error("Printing did not complete"), { code: "ERR_PRINT_INCOMPLETE" }),
  );
}

/** The next document picker returns this file. Without a call it is cancelled. */
export function willPick(name, content) {
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    let copy = Platform.OS === "ios" && put(inbox(), name, content);
    if (copyToCacheDirectory) copy = put(folderAt(Paths.cache, "DocumentPicker"), name, content);
    return { canceled: false, assets: [{ name, uri: copy.uri }] };
  });
}

export function willCancelFolder() {
  const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
  Directory.pickDirectoryAsync.mockRejectedValueOnce(
    Object.assign(new Error("Cancelled"), { code }),
  );
}

// Phones give the new file's address percent-encoded, and the in-memory disk does not.
const { createFile } = Directory.prototype;
Directory.prototype.createFile = function (name, type) {
  return createFile.call(this, encodeURIComponent(name), type);
};

export const device = { hasNativeCrypto: true };

// quick-crypto wants this module to exist, but never calls it for a backup.
NativeModules.QuickBase64 = {};

const nativeModuleNamed = TurboModuleRegistry.get;
TurboModuleRegistry.get = (name) =>
  name === "NitroModules" ? (device.hasNativeCrypto ? {} : null) : nativeModuleNamed(name);

beforeEach(() => {
  for (const folder of [Paths.cache, chosenFolder(), inbox()]) {
    for (const entry of folder.list()) entry.delete();
  }
  shared.length = 0;
  device.hasNativeCrypto = true;

  Directory.pickDirectoryAsync = jest.fn(async () => chosenFolder());
  getDocumentAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
  printAsync.mockReset().mockResolvedValue();
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => ({
    uri: put(folderAt(Paths.cache, "Print"), "print.pdf", `%PDF ${html}`).uri,
  }));
  shareAsync.mockReset().mockImplementation(async (uri, { mimeType }) => {
    shared.push({ mimeType, text: new File(uri).textSync() });
  });
});
