import { File, Paths } from "expo-file-system";
import { Linking, PermissionsAndroid, Platform } from "react-native";
import clipSizes from "../../../src/catalog/data/clips.json";
import { createPhoneServices } from "../../../src/services/phone";
import { OUR_DUMBBELL } from "../../standIns/dumbbellWorld";
import { phone } from "./phone";

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

beforeEach(() => {
  setApiLevel(34);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({});
});

test("each platform syncs to its own health dashboard", () => {
  expect(createPhoneServices().health.dashboard).toBe(
    Platform.select({ ios: "appleHealth", android: "healthConnect" }),
  );
});

test("only iOS sets the audio mode at launch", async () => {
  createPhoneServices();
  await jest.runAllTimersAsync();
  expect(phone.audio.calls).toEqual(
    Platform.select({
      ios: [expect.stringContaining("mode mixWithOthers")],
      android: [],
    }),
  );
});

test.each([
  [30, ["ACCESS_FINE_LOCATION"]],
  [31, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]],
])("at version %i, only Android requests %j", async (apiLevel, names) => {
  setApiLevel(apiLevel);
  await createPhoneServices().dumbbell.requestPermission();
  expect(PermissionsAndroid.requestMultiple.mock.calls.flat(2)).toEqual(
    Platform.select({
      ios: [],
      android: names.map((name) => `android.permission.${name}`),
    }),
  );
});

test.each([
  [33, []],
  [34, ["android.settings.REQUEST_SCHEDULE_EXACT_ALARM"]],
])(
  "at version %i, the exact alarm setting opens %j, on Android only",
  async (apiLevel, intents) => {
    setApiLevel(apiLevel);
    await createPhoneServices().restAlerts.openExactAlarmSettings?.();
    expect(Linking.sendIntent.mock.calls.flat()).toEqual(
      Platform.select({ ios: [], android: intents }),
    );
  },
);

test("the dumbbell is disconnected before the app reloads", async () => {
  const reloadApp = jest.fn(async () => phone.ble.openHandles());
  globalThis.expo.reloadAppAsync = reloadApp;
  const { device, dumbbell } = createPhoneServices();
  await dumbbell.requestPermission();
  await dumbbell.connect(OUR_DUMBBELL.id);
  await device.reloadApp();
  await expect(reloadApp.mock.results[0].value).resolves.toBe(0);
});

describe("downloaded clips", () => {
  const CLIP_PATH = "light/bench-press.mp4";
  let clips;
  beforeEach(async () => {
    jest
      .spyOn(File, "downloadFileAsync")
      .mockImplementation(async (url, file) =>
        file.write(
          new Uint8Array(clipSizes[url.replace("https://clips.invalid/", "")]),
        ),
      );
    ({ clips } = createPhoneServices());
    await clips.downloadAll();
  });

  test("play from the cache directory", async () => {
    const [source] = await clips.findSources(CLIP_PATH);
    expect(source.uri).toBe(`${Paths.cache.uri}clips/${CLIP_PATH}`);
  });

  test("leave no file when removed", async () => {
    await clips.removeDownloads();
    expect(Paths.cache.list()).toEqual([]);
  });
});
