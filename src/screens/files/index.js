// One module, so that the file screens and what they share are fetched together on first use.
export { BackupScreen } from "./BackupScreen.js";
export { FilesScreen } from "./FilesScreen.js";
export { ImportScreen } from "./ImportScreen.js";
export { RestoreScreen } from "./RestoreScreen.js";
