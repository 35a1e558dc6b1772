const fs = require("node:fs/promises");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
} = require("expo/config-plugins");
const systemTexts = require("../src/i18n/systemTexts.json");

const ACTIVITY = "PrivacyStatementActivity";

function named(name) {
  return [{ $: { "android:name": name } }];
}

function replacing(entries = [], entry) {
  const name = entry.$["android:name"];
  return [...entries.filter(({ $ }) => $["android:name"] !== name), entry];
}

function withActivityDeclared(config) {
  return withAndroidManifest(config, (mod) => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    app.activity = replacing(app.activity, {
      $: {
        "android:name": `.${ACTIVITY}`,
        "android:exported": "true",
        "android:theme": "@android:style/Theme.Translucent.NoTitleBar",
      },
      "intent-filter": [
        { action: named("androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE") },
      ],
    });
    // From Android 14 on, the system comes in through a guarded alias.
    app["activity-alias"] = replacing(app["activity-alias"], {
      $: {
        "android:name": "ViewPermissionUsageActivity",
        "android:exported": "true",
        "android:targetActivity": `.${ACTIVITY}`,
        "android:permission": "android.permission.START_VIEW_PERMISSION_USAGE",
      },
      "intent-filter": [
        {
          action: named("android.intent.action.VIEW_PERMISSION_USAGE"),
          category: named("android.intent.category.HEALTH_PERMISSIONS"),
        },
      ],
    });
    return mod;
  });
}

function withActivitySource(config) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const appId = mod.android.package;
      const directory = path.join(
        mod.modRequest.platformProjectRoot,
        "app/src/main/java",
        ...appId.split("."),
      );
      const source = await fs.readFile(
        path.join(__dirname, `${ACTIVITY}.kt`),
        "utf8",
      );
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(
        path.join(directory, `${ACTIVITY}.kt`),
        `package ${appId}\n\n${source}`,
      );
      return mod;
    },
  ]);
}

/** The translations come from the app config's `locales`. */
function withDefaultText(config) {
  return withStringsXml(config, (mod) => {
    const item = AndroidConfig.Resources.buildResourceItem({
      name: "privacy_statement",
      value: systemTexts.en.privacy,
    });
    mod.modResults = AndroidConfig.Strings.setStringItem(
      [item],
      mod.modResults,
    );
    return mod;
  });
}

// Health Connect's permission dialog links to the app's privacy statement. The
// library's own plugin sends that link to the main screen, so this replaces it.
module.exports = function withPrivacyStatement(config) {
  return withPlugins(config, [
    withActivityDeclared,
    withActivitySource,
    withDefaultText,
  ]);
};
