jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
// expo-sqlite's inspector looks for a development server, which tests do not have.
jest.mock("../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient");
// phoneFiles.js gives these three their behaviour.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));
// quick-crypto's own JavaScript runs, over this stand-in for its C++.
jest.mock("react-native-nitro-modules", () => require("./nativeCrypto.js"));
// Node's Buffer makes this library trust the global TextDecoder, which here is Expo's and lacks
// UTF-16. Phones have no Buffer, so it looks at its surroundings without one.
jest.mock("../../../node_modules/@exodus/bytes/fallback/platform.native.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const platform = jest.requireActual(
    "../../../node_modules/@exodus/bytes/fallback/platform.native.js",
  );
  globalThis.Buffer = Buffer;
  return platform;
});
// Nothing is laid out under Jest, so a view has no size until a test sends it one.
require("react-native").View.prototype.getBoundingClientRect = () => ({ width: 0, height: 0 });
