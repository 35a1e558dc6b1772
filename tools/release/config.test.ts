import { existsSync } from "node:fs";
import { LANGUAGES } from "../../src/catalog/types";
import { expo, PRODUCTION } from "./expo";

function introspect(env) {
  return JSON.parse(expo(["config", "--type", "introspect", "--json"], env));
}

describe("the production configuration, after every plugin", () => {
  let config, ios, manifest;
  beforeAll(() => {
    config = introspect(PRODUCTION);
    ios = config._internal.modResults.ios;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  test("iOS adopts the scene lifecycle", () => {
    expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain(
      "EXExpoAppSceneDelegate",
    );
  });

  test("iOS is entitled to HealthKit and time-sensitive alerts only, and runs nothing in the background", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.developer.healthkit": true,
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test("iOS declares only the required usage descriptions, each in five languages", () => {
    // The dev launcher's own build phase strips its key from release builds.
    const keys = Object.keys(ios.infoPlist).filter(
      (key) =>
        key.endsWith("UsageDescription") &&
        key !== "NSLocalNetworkUsageDescription",
    );
    expect(keys.sort()).toEqual([
      "NSBluetoothAlwaysUsageDescription",
      "NSHealthShareUsageDescription",
      "NSHealthUpdateUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
    for (const key of keys) {
      const texts = LANGUAGES.map(
        (language) => config.locales[language].ios[key],
      );
      expect(texts[0]).toBe(ios.infoPlist[key]);
      expect(new Set(texts).size).toBe(LANGUAGES.length);
      // Expo writes them between quotes without escaping.
      for (const text of texts) expect(text).toMatch(/^Detent[^"\\]+$/);
    }
  });

  test("Android declares only the permissions that the app uses", () => {
    const declared = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(declared.sort()).toEqual([
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "health.WRITE_ACTIVE_CALORIES_BURNED",
      "health.WRITE_EXERCISE",
    ]);
  });

  test.each([
    "android.permission.RECORD_AUDIO",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.READ_APP_BADGE",
    "com.google.android.c2dm.permission.RECEIVE",
  ])("the manifest merger removes %s", (permission) => {
    expect(manifest["uses-permission"]).toContainEqual({
      $: { "android:name": permission, "tools:node": "remove" },
    });
  });

  test("a Bluetooth scan needs no location from Android 12 on", () => {
    const scan = manifest["uses-permission"].find(({ $ }) =>
      $["android:name"].endsWith("BLUETOOTH_SCAN"),
    );
    expect(scan.$["android:usesPermissionFlags"]).toBe("neverForLocation");
    expect(
      manifest["uses-permission-sdk-23"].map(
        ({ $ }) => $["android:maxSdkVersion"],
      ),
    ).toEqual(["30", "30"]);
  });

  test("Health Connect's privacy link opens the statement", () => {
    const [app] = manifest.application;
    const answering = app.activity.filter((activity) =>
      JSON.stringify(activity).includes("SHOW_PERMISSIONS_RATIONALE"),
    );
    expect(answering.map(({ $ }) => $["android:name"])).toEqual([
      ".PrivacyStatementActivity",
    ]);
    expect(app["activity-alias"][0].$["android:targetActivity"]).toBe(
      ".PrivacyStatementActivity",
    );
  });

  test("the development variant installs beside it, under its own name and icon", () => {
    const development = introspect({
      APP_VARIANT: "development",
      EXPO_PUBLIC_VIDEO_BASE_URL: "",
    });
    expect(development.name).not.toBe(config.name);
    expect(development.icon).not.toBe(config.icon);
    expect(development.ios.bundleIdentifier).not.toBe(
      config.ios.bundleIdentifier,
    );
    expect(development.android.package).not.toBe(config.android.package);
    expect(existsSync(development.icon)).toBe(true);
  });

  test("every picture that it names exists", () => {
    const pictures = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);
    expect(pictures.filter((picture) => !existsSync(picture))).toEqual([]);
  });
});

test.each(["", "http://clips.invalid"])(
  "a production build stops when the clips' address is %j",
  (address) => {
    expect(() =>
      introspect({ ...PRODUCTION, EXPO_PUBLIC_VIDEO_BASE_URL: address }),
    ).toThrow(/HTTPS address/);
  },
);
