import licences from "../../src/navigation/screens/about/licences.json";
import { collectLicences } from "./licences";

test("every row of the licence screen has a text", () => {
  expect(licences.packages.filter(({ text }) => !licences.texts[text])).toEqual(
    [],
  );
});

test.each([
  ["@react-native/normalize-colors/index.js", "Copyright (c) Meta Platforms"],
  [
    "@kingstinct/react-native-healthkit/package.json",
    "Copyright (c) Robert Herber\n",
  ],
])(
  "the package of %s, which ships no licence file, gets the MIT terms",
  (source, notice) => {
    const [text] = collectLicences([`node_modules/${source}`]).texts;
    expect(text).toContain(notice);
    expect(text).toContain("Permission is hereby granted");
  },
);
