import type {
  HealthAccess,
  HealthSink,
  HealthWorkout,
} from "../../src/services/health/types";
import { createObservable, type Observable } from "./observable";

export const HEALTH_ANSWERS = ["grant", "deny", "fail", "missing"] as const;
export type HealthAnswer = (typeof HEALTH_ANSWERS)[number];

export interface HealthDashboard {
  /** `fail` grants access and then rejects every write. */
  answer: HealthAnswer;
  asked: boolean;
  workouts: HealthWorkout[];
}

export interface MemoryHealthSink extends HealthSink {
  state: Observable<HealthDashboard>;
  setAnswer(answer: HealthAnswer): void;
  workouts(): HealthWorkout[];
}

export function createMemoryHealthSink(): MemoryHealthSink {
  const state = createObservable<HealthDashboard>({
    answer: "grant",
    asked: false,
    workouts: [],
  });

  function update(change: Partial<HealthDashboard>): void {
    state.set({ ...state.get(), ...change });
  }

  function access(): HealthAccess {
    const { answer, asked } = state.get();
    if (answer === "missing") return "unavailable";
    if (!asked) return "undetermined";
    return answer === "deny" ? "denied" : "granted";
  }

  function replace(id: string, replacements: HealthWorkout[]): void {
    const { answer, workouts } = state.get();
    if (access() !== "granted" || answer === "fail") {
      throw new Error("The health dashboard refused the write.");
    }
    const others = workouts.filter((workout) => workout.id !== id);
    update({ workouts: [...others, ...replacements] });
  }

  return {
    state,
    setAnswer: (answer) => update({ answer }),
    workouts: () => state.get().workouts,
    dashboard: "appleHealth",
    checkPermission: async () => access(),
    async requestPermission() {
      update({ asked: true });
      return access();
    },
    async saveWorkout(workout) {
      replace(workout.id, [workout]);
      return workout.id;
    },
    delete: async (recordId) => replace(recordId, []),
    openSettings: async () => undefined,
  };
}
