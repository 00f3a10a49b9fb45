import { getRandomValues } from "expo-crypto";
import { TurboModuleRegistry } from "react-native";

import { fileError } from "../formats/fileError.js";

/** WebCrypto's `{ subtle, getRandomValues }`. */
export async function loadCipher() {
  // Without its native half, importing quick-crypto ends the app even inside `try`.
  if (!TurboModuleRegistry.get("NitroModules")) {
    throw fileError("Backups need the installed app. Expo Go lacks the encryption that they use.");
  }
  const { subtle } = await import("react-native-quick-crypto");
  return { subtle, getRandomValues };
}
