import { AtkinsonHyperlegibleNext_500Medium } from "@expo-google-fonts/atkinson-hyperlegible-next/500Medium";
import { AtkinsonHyperlegibleNext_800ExtraBold } from "@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold";
import Feather from "@expo/vector-icons/Feather";
import { loadAsync } from "expo-font";

import { openDatabase } from "../database/database.js";
import { drawListsPromptly } from "../device/listScheduling";
import { openConnection } from "../device/storage";
import { FONTS } from "../styles/typography.js";

const DATABASE_NAME = "breaker-mapper.db";

/** Without the fonts the system's own are used, which is no reason to keep the user out. */
export const loadFonts = () =>
  loadAsync({
    [FONTS.regular]: AtkinsonHyperlegibleNext_500Medium,
    [FONTS.heavy]: AtkinsonHyperlegibleNext_800ExtraBold,
    ...Feather.font,
  }).catch(() => {});

async function openEverything() {
  drawListsPromptly();
  try {
    return { db: await openDatabase(await openConnection(DATABASE_NAME)) };
  } catch (error) {
    return { error };
  }
}

/**
 * Resolves to `{ db }`, or to `{ error }` when the data cannot be opened. Android remounts
 * the app on a change of font size or language, and a second open could close the first connection.
 * The global makes it once per runtime, also where Fast Refresh runs this module again.
 */
export const startUp = () => (globalThis.breakerMapperStart ??= openEverything());
