import {
  selectFollowAlongStatus,
  selectPacePosition,
  type FollowAlongStatus,
} from "../../src/store/followAlong/selectors";
import { followAlongPaused } from "../../src/store/followAlong/slice";
import { advanceFollowAlong } from "../../src/store/followAlong/thunks";
import type { ProfileAnswers } from "../../src/store/profile/thunks";
import { playerFocusChanged } from "../../src/store/sensor/slice";
import { checkRest } from "../../src/store/workout/restThunks";
import { MINUTE, SECOND } from "../../src/training/dates";
import { flushListeners } from "./storeHelpers";
import { launchTestApp, type TestApp } from "./testApp";

const TICK_MS = 500;
const TIMEOUT_MS = 20 * MINUTE;

export interface FollowAlongControls {
  getStatus(): FollowAlongStatus;
  pause(): void;
  /** Advances the clock in ticks, as the Player does. */
  runSeconds(seconds: number): Promise<void>;
  runUntilStatus(status: FollowAlongStatus): Promise<void>;
  /** Runs until the current set has `beatCount` finished reps or seconds. */
  runUntilBeat(beatCount: number): Promise<void>;
  /** The texts of the effects that start with `kind`, such as "count en: 3". */
  getSpeech(kind: "speak" | "count"): string[];
}

export function withFollowAlongControls<App extends TestApp>(
  app: App,
): App & FollowAlongControls {
  const { clock, effects, now } = app.services;

  async function runUntil(isDone: () => boolean): Promise<void> {
    const deadline = now() + TIMEOUT_MS;
    await app.dispatch(advanceFollowAlong());
    while (!isDone()) {
      if (now() > deadline)
        throw new Error(`The condition was not met within ${TIMEOUT_MS} ms.`);
      clock.advance(TICK_MS);
      await app.dispatch(checkRest());
      await app.dispatch(advanceFollowAlong());
      await flushListeners();
    }
  }

  return {
    ...app,
    getStatus: () => app.select(selectFollowAlongStatus),
    pause: () => void app.getStore().dispatch(followAlongPaused()),
    runSeconds(seconds) {
      const endsAt = now() + seconds * SECOND;
      return runUntil(() => now() >= endsAt);
    },
    runUntilStatus: (status) =>
      runUntil(() => app.select(selectFollowAlongStatus) === status),
    runUntilBeat: (beatCount) =>
      runUntil(
        () => app.select(selectPacePosition)?.completedBeats === beatCount,
      ),
    getSpeech: (kind) =>
      effects
        .filter((effect) => effect.startsWith(kind))
        .map((effect) => effect.replace(/^\w+ \w+: /, "")),
  };
}

/** Starts a workout with following along switched on and the Player focused. */
export async function startFollowingAlong(
  source: Parameters<TestApp["startWorkout"]>[0],
  answers?: ProfileAnswers,
): Promise<TestApp & FollowAlongControls> {
  const app = await launchTestApp({ followAlong: true, ...answers });
  await app.startWorkout(source);
  app.getStore().dispatch(playerFocusChanged(true));
  return withFollowAlongControls(app);
}
