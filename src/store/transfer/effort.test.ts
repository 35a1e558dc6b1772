import { readFileSync } from "node:fs";
import { launchTestApp } from "../../../dev/testing";
import { importCsv, queryValues } from "../../../dev/testing/importFixture";
import { DAY } from "../../training/dates";
import { createBackup } from "../../transfer/backup/createBackup";
import { parseBackup } from "../../transfer/backup/parseBackup";
import { ignoreProgress } from "../../utils/progress";
import { restore, shareCsv } from "./thunks";

test("an RPE of 8,5 survives export, import and restore", async () => {
  const source = await launchTestApp();
  // An import leaves out workouts dated in the future.
  source.services.clock.advance(365 * DAY);
  await importCsv(source, readFileSync("dev/fixtures/detent.csv", "utf8"));
  await source.dispatch(shareCsv(true));
  const csv = source.services.files.shared.at(-1).content;
  const importer = await launchTestApp();
  importer.services.clock.advance(365 * DAY);
  await importCsv(importer, csv);
  const { sql, now } = importer.services;
  const backup = await parseBackup(
    await createBackup(sql, now()),
    ignoreProgress,
  );
  const target = await launchTestApp();
  await target.dispatch(restore(backup));

  expect(csv).toContain("8,5");
  expect(await queryValues(target, "SELECT rpe FROM sets")).toContain(8.5);
});
