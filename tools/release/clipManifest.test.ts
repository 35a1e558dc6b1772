import clipSizes from "../../src/catalog/data/clips.json";
import { measureClips } from "./clipManifest";

test("the manifest matches media/ (npm run clips:manifest updates it)", () => {
  expect(clipSizes).toEqual(measureClips());
});
