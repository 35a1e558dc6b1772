import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/chromium";

const port = process.env.E2E_PORT ?? "8090";
const runningServer = process.env.E2E_BASE_URL;
const baseURL = runningServer ?? `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  // Chromium occasionally stalls on a saturated machine. The report lists a retried test as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: "screens", testIgnore: "tour/**" },
    { name: "tour", testDir: "e2e/tour" },
  ],
  use: {
    // One renderer for a worker's tests compiles the bundle once. support/test.ts resets its state.
    reuseContext: true,
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/Copenhagen",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // A phone plays sound without waiting for a first tap.
        "--autoplay-policy=no-user-gesture-required",
        // Without a display, the GPU is emulated at a higher cost than software compositing.
        "--disable-gpu",
      ],
    },
  },
  webServer: runningServer
    ? undefined
    : {
        command: `npm run build:preview && npm run preview -- ${port}`,
        url: baseURL,
        timeout: 900_000,
      },
});
