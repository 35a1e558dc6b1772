import type { ExpoConfig } from "expo/config";
import packageJson from "./package.json";
import systemTexts from "./src/i18n/systemTexts.json";

const isDevelopment = process.env.APP_VARIANT === "development";
const appId = isDevelopment ? "app.detent.trainer.dev" : "app.detent.trainer";

if (
  !isDevelopment &&
  !/^https:\/\/[^\s/]+\S*$/.test(process.env.EXPO_PUBLIC_VIDEO_BASE_URL ?? "")
) {
  throw new Error(
    "In .env.local, set EXPO_PUBLIC_VIDEO_BASE_URL to the HTTPS address where media/ is published, " +
      "or set APP_VARIANT=development. See docs/releasing.md.",
  );
}

function androidPermissions(...names: string[]): string[] {
  return names.map((name) => `android.permission.${name}`);
}

/** Declared by ShortcutBadger, a dependency of expo-notifications. The app sets no badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
  name: isDevelopment ? "Detent Dev" : "Detent",
  slug: "detent",
  scheme: "detent",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  icon: isDevelopment ? "./assets/icon-dev.png" : "./assets/icon.png",
  locales: Object.fromEntries(
    Object.entries(systemTexts).map(([language, texts]) => [
      language,
      {
        ios: {
          NSBluetoothAlwaysUsageDescription: texts.bluetooth,
          NSHealthShareUsageDescription: texts.healthRead,
          NSHealthUpdateUsageDescription: texts.healthWrite,
          NSPhotoLibraryAddUsageDescription: texts.photosAdd,
          NSPhotoLibraryUsageDescription: texts.photosRead,
        },
        android: { privacy_statement: texts.privacy },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Required by the share sheet's "Save Image" action.
      NSPhotoLibraryAddUsageDescription: systemTexts.en.photosAdd,
      // Never shown. App Store validation requires it, since expo-image links PHPhotoLibrary.
      NSPhotoLibraryUsageDescription: systemTexts.en.photosRead,
    },
    entitlements: {
      // Lets the rest alert sound during a Focus.
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: isDevelopment ? "#F35F2C" : "#0A0A0A",
    },
    permissions: androidPermissions(
      "SCHEDULE_EXACT_ALARM",
      // A reboot clears all alarms, and expo-notifications then schedules the reminders again.
      "RECEIVE_BOOT_COMPLETED",
      "health.WRITE_EXERCISE",
      "health.WRITE_ACTIVE_CALORIES_BURNED",
    ),
    // Unused permissions that the template and library manifests declare.
    blockedPermissions: [
      ...androidPermissions(
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
        "SYSTEM_ALERT_WINDOW",
        "RECORD_AUDIO",
      ),
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
      ...LAUNCHER_BADGE_PERMISSIONS,
    ],
  },
  plugins: [
    "./plugins/withoutPush",
    "./plugins/withPrivacyStatement",
    [
      "expo-build-properties",
      {
        android: { minSdkVersion: 26 },
        // An app built with the iOS 27 SDK crashes at launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    ["expo-localization", { supportedLocales: Object.keys(systemTexts) }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#FAFAFA",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#0A0A0A" },
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png" }],
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: systemTexts.en.bluetooth,
      },
    ],
    [
      "@kingstinct/react-native-healthkit",
      {
        background: false,
        NSHealthShareUsageDescription: systemTexts.en.healthRead,
        NSHealthUpdateUsageDescription: systemTexts.en.healthWrite,
      },
    ],
  ],
};

export default config;
