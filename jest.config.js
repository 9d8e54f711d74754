/** Packages that ship untranspiled code or ES modules only, matched by prefix. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify/flash-list",
  "standard-navigation",
  "uuid",
  "p-queue",
  "p-timeout",
];

const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // Jest does not resolve the entry of packages that export ES modules only.
    "^(p-queue)$": "<rootDir>/node_modules/$1/dist/index.js",
    // Metro bundles this package from source. Worklets of its CommonJS build capture all of
    // react-native, whose lazy getters throw in Node.
    "^(@gorhom/bottom-sheet)$": "<rootDir>/node_modules/$1/src/index.ts",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
  roots: ["<rootDir>/src", "<rootDir>/dev"],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/jest/setup.ts"],
    testMatch,
  };
}

const NODE_TESTS = "**/{src/domain,dev/scripts,dev/mock-api}/**/*.test.ts";

module.exports = {
  // The first test of a file also transforms React Native when the cache is cold.
  testTimeout: 120_000,
  projects: [
    { ...sharedOptions, displayName: "node", testMatch: [NODE_TESTS] },
    createPlatformProject("ios", ["**/*.test.{ts,tsx}", `!${NODE_TESTS}`]),
    // Only rendering depends on the platform, so only screens and components run twice.
    createPlatformProject("android", ["**/src/{components,navigation}/**/*.test.tsx"]),
  ],
};
