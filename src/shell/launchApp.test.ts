import { createTestServices } from "../../dev/testing";
import { launchApp } from "./launchApp";

let services;
beforeEach(() => {
  services = createTestServices();
});

function resumeApp() {
  services.setForeground(false);
  services.setForeground(true);
}

describe("a second mount in the same runtime", () => {
  test("receives the first store", async () => {
    const firstLaunch = await launchApp(services);
    const secondLaunch = await launchApp(services);
    expect(firstLaunch.status).toBe("ready");
    expect(secondLaunch.store).toBe(firstLaunch.store);
  });

  test("reloads the app", async () => {
    await launchApp(services);
    await launchApp(services);
    expect(services.effects).toContain("reload app");
  });
});

describe("a return to the foreground", () => {
  test("reloads the app after a locale change", async () => {
    await launchApp(services);
    services.device.hasLocaleChanged = () => true;
    resumeApp();
    expect(services.effects).toContain("reload app");
  });

  test("does not reload the app otherwise", async () => {
    await launchApp(services);
    resumeApp();
    expect(services.effects).not.toContain("reload app");
  });
});
