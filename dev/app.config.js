// The slug and scheme are the app's, so that its development build opens this entry.
module.exports = {
  name: "Detent",
  slug: "detent",
  scheme: "detent",
  version: require("../package.json").version,
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  web: {
    bundler: "metro",
    output: "single",
    // Expo resolves a relative favicon path against the working directory.
    favicon: require.resolve("../assets/favicon.png"),
  },
};
