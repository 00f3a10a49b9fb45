import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";

// Each layer may import only from those after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "context",
  "store",
  "services",
  "database",
  "device",
  "formats",
  "rules",
  "styles",
  "assets",
];

const lacking = (what) => `Hermes lacks ${what}.`;

const HERMES_LACKS = {
  "no-restricted-globals": [
    "error",
    ...["crypto", "Iterator"].map((name) => ({ name, message: lacking(name) })),
  ],
  "no-restricted-properties": [
    "error",
    ...["toSorted", "fromBase64", "toBase64", "fromHex", "toHex"].map((property) => ({
      property,
      message: lacking(property),
    })),
    ...["Object.groupBy", "Map.groupBy", "RegExp.escape", "globalThis.crypto"].map((name) => {
      const [object, property] = name.split(".");
      return { object, property, message: lacking(name) };
    }),
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector:
        "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
      message: lacking("this part of Intl"),
    },
    {
      selector:
        "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
      message: lacking("iterator helpers"),
    },
  ],
};

export default defineConfig([
  { ignores: ["**/dist", ".expo", "android", "ios", "test-results"] },
  expoConfig,
  {
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "no-control-regex": "error",
      "import/named": "error",
    },
  },
  {
    files: ["App.js", "src/**"],
    rules: {
      ...HERMES_LACKS,
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.slice(1).map((layer, above) => ({
            target: `./src/${layer}`,
            from: LAYERS.slice(0, above + 1).map((name) => `./src/${name}`),
            message: "A layer may import only from the layers below it.",
          })),
        },
      ],
    },
  },
  {
    files: ["src/{rules,formats,services,database}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|@react|@expo)|/device/",
              message: "This layer runs in plain Node.",
            },
          ],
        },
      ],
    },
  },
  { ignores: ["App.js", "src/**"], languageOptions: { globals: globals.node } },
  { files: ["bench/{stopwatch,renderCount}.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["tests/**"],
    ignores: ["tests/browser/**"],
    languageOptions: { globals: globals.jest },
  },
]);
