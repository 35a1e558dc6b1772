const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// In a browser, SQLite is a WebAssembly file.
config.resolver.assetExts.push("wasm");
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
