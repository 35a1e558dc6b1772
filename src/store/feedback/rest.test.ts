import { createTestServices, TEST_START } from "../../../dev/testing";
import {
  flushListeners,
  launchOnboardedStore,
  logSet,
  startShortWorkout,
} from "../../../dev/testing/storeHelpers";
import { SECOND } from "../../training/dates";
import { launchStore } from "../launch";
import { updateProfile } from "../profile/thunks";
import { deleteAllData } from "../wipe";
import { discardWorkout, saveWorkout } from "../workout/lifecycleThunks";
import { checkRest, setRestLength, skipRest } from "../workout/restThunks";

let services, store;
beforeEach(async () => {
  services = createTestServices();
  store = await launchOnboardedStore(services);
  await startShortWorkout(store);
  await logSet(store);
});

async function dispatchAndFlush(thunk) {
  await store.dispatch(thunk);
  await flushListeners();
}

async function setForeground(active) {
  services.setForeground(active);
  await flushListeners();
}

async function advanceRestTimer(seconds) {
  services.clock.advance(seconds * SECOND);
  await dispatchAndFlush(checkRest());
}

async function suspendApp(seconds) {
  await setForeground(false);
  services.clock.advance(seconds * SECOND);
  await setForeground(true);
  await dispatchAndFlush(checkRest());
}

function countBeeps() {
  return services.effects.filter((effect) => effect === "beep").length;
}

describe("the rest notification", () => {
  test("is scheduled at the deadline and names the next set", () => {
    expect(services.scheduledAlert()).toMatchObject({
      at: TEST_START + 60 * SECOND,
      title: "Rest is over",
      body: "Bench Press, set 2 of 2: 10 × 10 kg",
    });
  });

  test("moves when the rest length changes", async () => {
    await dispatchAndFlush(setRestLength(90));
    expect(services.scheduledAlert().at).toBe(TEST_START + 90 * SECOND);
  });

  test("uses the profile's language", async () => {
    await dispatchAndFlush(updateProfile({ language: "de" }));
    expect(services.scheduledAlert().title).toBe("Die Pause ist vorbei");
  });

  test.each([skipRest, saveWorkout, discardWorkout, deleteAllData])(
    "is cancelled by %p",
    async (createThunk) => {
      await dispatchAndFlush(createThunk());
      expect(services.scheduledAlert()).toBeNull();
    },
  );

  test("is removed when the rest ends in the foreground", async () => {
    await advanceRestTimer(60);
    expect(services.scheduledAlert()).toBeNull();
  });

  test("is kept when the rest ends in the background", async () => {
    await setForeground(false);
    await advanceRestTimer(60);
    expect(services.scheduledAlert()).not.toBeNull();
  });

  test("is removed by a launch after the deadline", async () => {
    services.clock.advance(61 * SECOND);
    store = await launchStore(services);
    await dispatchAndFlush(checkRest());
    expect(services.scheduledAlert()).toBeNull();
  });
});

describe("the rest beep", () => {
  test("plays once when the app resumes before the deadline", async () => {
    await suspendApp(45);
    await advanceRestTimer(15);
    await advanceRestTimer(1);
    expect(countBeeps()).toBe(1);
  });

  test("does not play after a skipped rest", async () => {
    await dispatchAndFlush(skipRest());
    await advanceRestTimer(60);
    expect(countBeeps()).toBe(0);
  });

  test.each([60.5, 90])(
    "does not play when the app resumes after %d s",
    async (seconds) => {
      await suspendApp(seconds);
      expect(countBeeps()).toBe(0);
    },
  );

  test("does not play in the background", async () => {
    await setForeground(false);
    await advanceRestTimer(60);
    expect(countBeeps()).toBe(0);
  });

  test("does not play at a launch after the deadline", async () => {
    services.clock.advance(61 * SECOND);
    store = await launchStore(services);
    await dispatchAndFlush(checkRest());
    expect(countBeeps()).toBe(0);
  });
});
