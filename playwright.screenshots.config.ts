import { defineConfig } from "@playwright/test";
import baseConfig from "./playwright.config";

const LOCALES = { en: "en-US", de: "de-DE", fr: "fr-FR" };

export default defineConfig<{
  language: string;
  screenshotDirectory: string;
  expiresToasts: boolean;
}>({
  ...baseConfig,
  testDir: "e2e/tour",
  projects: Object.entries(LOCALES).map(([language, locale]) => ({
    name: language,
    use: {
      language,
      locale,
      screenshotDirectory: `screenshots/${language}`,
      expiresToasts: true,
    },
  })),
});
