const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = ["assets", "dev", "node_modules", "src"].map((directory) =>
  path.join(repositoryRoot, directory),
);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");
// An export inlines this variable, but Metro does not include it in its cache keys.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = config;
