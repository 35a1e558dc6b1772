import { createTestServices } from "../../dev/testing";
import { VERSION_1_SCHEMA } from "../db/migrations/version1";
import { launchApp, UPGRADE_NOTICE_DELAY_MS } from "./launchApp";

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

describe("the upgrade notice", () => {
  function createVersion1Database() {
    return services.sql.exec(`${VERSION_1_SCHEMA} PRAGMA user_version = 1`);
  }

  /** Launches on a database that takes `openMs` to open, and returns each notice. */
  async function collectNotices(openMs) {
    const notices = [];
    async function connectSql() {
      services.clock.advance(openMs);
      return services.sql;
    }
    await launchApp({ ...services, connectSql }, (notice) =>
      notices.push(notice),
    );
    return notices;
  }

  test("is in the user's language during a long upgrade", async () => {
    await createVersion1Database();
    await services.flags.write({ language: "de", onboarded: true });
    const [notice] = await collectNotices(UPGRADE_NOTICE_DELAY_MS);
    expect(notice).toMatchObject({ status: "upgrading", language: "de" });
  });

  test("is not shown for a short upgrade", async () => {
    await createVersion1Database();
    expect(await collectNotices(0)).toEqual([]);
  });

  test("is not shown for a new database", async () => {
    expect(await collectNotices(UPGRADE_NOTICE_DELAY_MS)).toEqual([]);
  });
});
