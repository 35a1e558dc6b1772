import { expect, openApp, test } from "./support";
import { pickExercise } from "./support/library";
import { getButton, getTab } from "./support/locators";
import {
  endWorkout,
  logSet,
  saveWorkout,
  startWorkout,
} from "./support/workout";

/** The page, its scripts and its assets. A phone build has these inside the app. */
const BUNDLED_PATH = /^\/($|favicon\.ico$|assets\/|_expo\/)|\.bundle$/;

test("the app makes no network request except for video", async ({
  page,
  context,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on("request", (request) => {
    const url = new URL(request.url());
    const isBundled = url.origin === baseURL && BUNDLED_PATH.test(url.pathname);
    if (url.protocol.startsWith("http") && !isBundled) {
      requests.push(`${request.method()} ${url.href}`);
    }
  });

  await openApp(page, { health: "grant", history: 30 });
  await startWorkout(page);
  await logSet(page);
  await endWorkout(page);
  await saveWorkout(page);
  await getTab(page, "Journal").click();
  await getTab(page, "Exercises").click();
  await pickExercise(page, "Bench Press");
  await getButton(page, "Back").click();
  await getTab(page, "Settings").click();
  await getButton(page, "About Detent").click();
  await getButton(page, "Open-source licenses").click();
  await expect(page.getByText("expo-sqlite", { exact: true })).toBeVisible();

  expect(requests).not.toEqual([]);
  const unexpectedRequests = requests.filter(
    (request) => !request.startsWith(`GET ${baseURL}/clips/`),
  );
  expect(unexpectedRequests).toEqual([]);
});
