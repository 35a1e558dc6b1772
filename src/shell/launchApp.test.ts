import { createTestServices } from "../../dev/testing";
import { launchApp } from "./launchApp";

let services;
beforeEach(() => {
  services = createTestServices();
});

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
