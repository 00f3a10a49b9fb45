// These ship as ES modules or Flow, so Babel has to see them.
const TRANSFORMED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@reduxjs",
  "react-redux",
  "immer",
  "nanoid",
  "react-error-boundary",
  "@exodus",
  "standard-navigation",
];

const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED.join("|")}))`];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/screens/**/*.test.js"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/tests/screens/support/nativeModules.js",
  ],
  moduleNameMapper: { "^\\./ExpoSQLite$": "<rootDir>/tests/screens/support/sqliteModule.js" },
  transformIgnorePatterns,
});

export default {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/tests/logic/**/*.test.js"],
      transformIgnorePatterns,
    },
    phone("ios"),
    phone("android"),
  ],
};
