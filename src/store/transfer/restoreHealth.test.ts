import { createTestServices, launchTestApp } from "../../../dev/testing";
import { createHealthConnectDouble } from "../../../dev/testing/doubles/healthConnect";
import {
  flushListeners,
  logSet,
  startShortWorkout,
} from "../../../dev/testing/storeHelpers";
import { createHealthConnectSink } from "../../services/health/healthConnectSink";
import { createBackup } from "../../transfer/backup/createBackup";
import { parseBackup } from "../../transfer/backup/parseBackup";
import { ignoreProgress } from "../../utils/progress";
import { launchStore } from "../launch";
import { selectIsOnboarded } from "../profile/selectors";
import { saveWorkout } from "../workout/lifecycleThunks";
import { restore } from "./thunks";

let healthConnect, store;
beforeEach(async () => {
  healthConnect = createHealthConnectDouble();
  const services = createTestServices();
  const health = createHealthConnectSink(healthConnect.library, services.now);
  store = await launchStore({ ...services, health });
});

async function restoreProfile(profile) {
  const { services } = await launchTestApp(profile);
  const document = await createBackup(services.sql, services.now());
  await store.dispatch(restore(await parseBackup(document, ignoreProgress)));
}

test("the first workout after a restore reaches Health Connect", async () => {
  await restoreProfile({ healthSync: true });
  await startShortWorkout(store);
  await logSet(store);
  await store.dispatch(saveWorkout());
  await flushListeners();

  expect(healthConnect.dialogCount).toBe(1);
  expect(healthConnect.records).toMatchObject([
    { recordType: "ExerciseSession" },
    { recordType: "ActiveCaloriesBurned" },
  ]);
});

test("restoring a profile with sync disabled requests no permission", async () => {
  await restoreProfile({ healthSync: false });
  expect(healthConnect.dialogCount).toBe(0);
});

test("a failed permission request does not fail the restore", async () => {
  healthConnect.library.requestPermission = () =>
    Promise.reject(new Error("SERVICE_UNAVAILABLE"));
  await restoreProfile({ healthSync: true });
  expect(selectIsOnboarded(store.getState())).toBe(true);
});
