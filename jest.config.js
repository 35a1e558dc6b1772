// Screens are tested in Chromium, so Jest needs no React Native runtime.
module.exports = {
  testEnvironment: "node",
  testMatch: ["**/*.test.ts"],
  testTimeout: 60_000,
};
