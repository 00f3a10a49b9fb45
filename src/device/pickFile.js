import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import { fileError, refuseOversize } from "../formats/fileError.js";
import { InputError } from "../rules/records/inputError.js";
import { openPicked } from "./files";

const PICKER_OPTIONS = {
  // Android's types for CSV are unreliable, so every file is offered and its content is judged.
  type: "*/*",
  base64: false,
  // iOS always hands over a copy. A second one would leave the first where nothing deletes it.
  copyToCacheDirectory: Platform.OS !== "ios",
};

/** Asks for a file of a `kind` with a size limit. Resolves to `{ name, bytes }`, or null on cancel. */
export async function pickFile(kind) {
  let picked;
  try {
    const { canceled, assets } = await getDocumentAsync(PICKER_OPTIONS);
    if (canceled) return null;
    picked = openPicked(assets[0]);
    refuseOversize(picked.size, kind);
    return { name: assets[0].name, bytes: await picked.bytes() };
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw fileError(
      `That file could not be read, and your records are unchanged. Check that it is on this device, then try again. (${error.message})`,
    );
  } finally {
    picked?.release();
  }
}
