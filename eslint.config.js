const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/__tests__/**", "src/testing/**", "jest/**"];

/** For each directory of `src/`, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ["components", "navigation", "hooks", "storage", "services"],
  data: ["components", "navigation", "hooks"],
  storage: ["components", "navigation", "hooks"],
  services: ["components", "navigation", "hooks"],
  hooks: ["components"],
  utils: ["components", "navigation", "hooks", "data", "storage", "services"],
};

const LAYER_ZONES = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
    target: `src/${layer}`,
    from: forbiddenLayers.map((name) => `src/${name}`),
    message: "Imports run one way: components, hooks, data/storage/services, domain.",
  })),
  {
    target: "src/domain",
    from: "src/data",
    except: ["./generated"],
    message: "src/domain may import only the generated API types from src/data.",
  },
  {
    target: ["src", "index.ts"],
    from: ["dev", "e2e"],
    message: "The release must build without dev/. Pass the value in from the dev entry.",
  },
];

const RESTRICTED_SYNTAX = [
  {
    selector: "Identifier[name='__DEV__']",
    message: "Do not branch on __DEV__. Pass a service in from the dev entry.",
  },
  {
    selector: [
      "BinaryExpression > Literal[value='web']",
      "SwitchCase > Literal[value='web']",
      "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    ].join(", "),
    message: "Do not branch on the web platform. Pass a service in from the dev entry.",
  },
  {
    selector: [
      "ObjectExpression > Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]",
      "CallExpression[callee.object.name='StyleSheet'] Property[key.name=/^(left|right)$/]",
      "JSXAttribute[name.name=/[sS]tyle$/] Property[key.name=/^(left|right)$/]",
    ].join(", "),
    message: "Use start and end styles, which mirror in right-to-left layouts.",
  },
];

const MISSING_IN_HERMES = "Hermes does not implement this API.";

const RESTRICTED_PROPERTIES = [
  ...["Segmenter", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Locale"].map(
    (property) => ({ object: "Intl", property, message: MISSING_IN_HERMES }),
  ),
  { property: "toSorted", message: MISSING_IN_HERMES },
  {
    object: "I18nManager",
    property: "isRTL",
    message: "isRTL changes only on restart. Read the direction of the interface language.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    "artifacts",
    "server",
    "android",
    "ios",
    "dev/dist",
    "dev/android",
    "dev/ios",
    "**/.expo",
    "src/data/generated",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      eqeqeq: "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // These rules parse every imported package, and TypeScript reports the same errors.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: LAYER_ZONES }],
      "no-restricted-properties": ["error", ...RESTRICTED_PROPERTIES],
      "no-restricted-syntax": ["error", ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ["src/**/*.web.*"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Program", message: "src/ has no .web files. Add a service instead." },
      ],
    },
  },
  {
    files: ["src/**/*.tsx"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [".*[lL]abel", "accessibilityHint", "placeholder", "title", "message"],
          },
          callees: { exclude: [".*"] },
          "object-properties": { include: [".*[lL]abel", "title", "message"] },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
  {
    files: ["*.config.js", "dev/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // Playwright fixtures call a parameter named `use`, which is not React's hook.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
