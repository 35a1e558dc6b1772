const SCRIPT_PATTERN = "\\.[jt]sx?$";
/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@reduxjs",
  "react-redux",
  "immer",
  "lucide-react-native",
  "victory-[a-z-]+/es/",
];

/** Runs the release entry with the JavaScript of `platform`, and doubles of its native modules. */
function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = transform[SCRIPT_PATTERN];
  const babelTransform = [
    "babel-jest",
    { ...babelOptions, plugins: ["transform-require-context"] },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/dev/testing/entry/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/dev/testing/entry/mockNativeModules.js",
      "<rootDir>/dev/testing/entry/resetEachTest.js",
    ],
    transform: { [SCRIPT_PATTERN]: babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,dev,tools/release}/**/*.test.ts"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
