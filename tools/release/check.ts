import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { exportBundles } from "./bundles";
import { collectLicences, LICENCES_FILE } from "./licences";

const MAX_MEGABYTES = 9;
const NOT_FOR_RELEASE = /^(dev|e2e|bench|tools|media)\/|\.test\.tsx?$/;

const bundles = exportBundles();
assert.deepEqual(bundles.map(({ platform }) => platform).sort(), [
  "android",
  "ios",
]);

const bundledFiles = bundles.flatMap(({ sources }) => sources);
const licences = `${JSON.stringify(collectLicences(bundledFiles), null, 2)}\n`;
if (process.argv.includes("--update-licences"))
  writeFileSync(LICENCES_FILE, licences);

for (const { platform, bytes, sources } of bundles) {
  const megabytes = bytes / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} files`,
  );
  assert.ok(
    sources.includes("src/App.tsx"),
    "The source map does not list the app's files by their paths.",
  );
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_RELEASE.test(source)),
    [],
  );
  assert.ok(
    megabytes <= MAX_MEGABYTES,
    `The ${platform} bundle is over ${MAX_MEGABYTES} MB.`,
  );
}

assert.ok(
  readFileSync(LICENCES_FILE, "utf8") === licences,
  "The About screen's licences are out of date. Run: npm run licences",
);
