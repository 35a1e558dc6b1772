// Screens are tested in Chromium, so Jest needs no React Native runtime.
module.exports = {
  testEnvironment: "node",
  testMatch: ["<rootDir>/{src,dev,tools/release}/**/*.test.ts"],
  testTimeout: 60_000,
};
