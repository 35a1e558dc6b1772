import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { launchStore } from "../../../src/store/launch";
import { pickBackup, restore } from "../../../src/store/transfer/thunks";
import { createMemorySql, createTestServices } from "..";
import { FIXTURES_DIRECTORY, readUserData } from "./userData";

describe.each(readdirSync(FIXTURES_DIRECTORY))("release %s", (version) => {
  const readFixture = (name) =>
    readFileSync(join(FIXTURES_DIRECTORY, version, name));
  const expectedData = JSON.parse(readFixture("expected.json"));
  // At a later time, the 12-hour rule would close the workout in progress.
  const { createdAt } = JSON.parse(readFixture("backup.json"));

  test("its database opens whole", async () => {
    const sql = createMemorySql(readFixture("database.sqlite"));
    const store = await launchStore(
      createTestServices({ connectSql: async () => sql, now: () => createdAt }),
    );

    expect(await readUserData(sql, store.getState())).toMatchObject(
      expectedData,
    );
  });

  test("its backup restores whole", async () => {
    const services = createTestServices({ now: () => createdAt });
    const store = await launchStore(services);
    services.files.offer("backup.json", readFixture("backup.json"));

    const { backup } = await store.dispatch(pickBackup());
    await store.dispatch(restore(backup));

    expect(await readUserData(services.sql, store.getState())).toMatchObject(
      expectedData,
    );
  });
});
