// The reference model of the database. It imports no application code.

export interface ModelLift {
  reps: number;
  weightKg: number;
}

export interface ModelSet extends ModelLift {
  key: number;
  exerciseId: string;
  source: "manual" | "sensor" | "sensor_edited";
  completedAt: number;
}

export interface ModelWorkout {
  key: number;
  state: "in_progress" | "completed" | "discarded";
  startedAt: number;
  endedAt: number | null;
  updatedAt: number;
  bodyWeightKg: number | null;
  challenge: { enrollmentIndex: number; day: number } | null;
  sets: ModelSet[];
}

export interface WorkoutReference {
  workoutKey: number;
  workoutState: ModelWorkout["state"];
}

export interface ModelEnrollment {
  status: "active" | "completed" | "abandoned";
  currentDay: number;
  lastActiveAt: number;
  results: { day: number; workoutKey: number; sets: ModelSet[] }[];
}

export interface Model {
  now: number;
  bodyWeightKg: number | null;
  workouts: ModelWorkout[];
  enrollments: ModelEnrollment[];
  nextKey: number;
  /** True once the displayed set is logged or skipped, so that a double tap is a no-op. */
  isDisplayedSetConsumed: boolean;
}

const WORKOUT_EXPIRY_MS = 12 * 3_600_000;
const MIN_DURATION_MS = 1000;
const LAST_CHALLENGE_DAY = 18;

export function createModel(now: number): Model {
  return {
    now,
    bodyWeightKg: null,
    workouts: [],
    enrollments: [],
    nextKey: 0,
    isDisplayedSetConsumed: false,
  };
}

export function findLiveWorkout(model: Model): ModelWorkout | undefined {
  return model.workouts.find(({ state }) => state === "in_progress");
}

function findActiveEnrollment(model: Model): ModelEnrollment | undefined {
  return model.enrollments.find(({ status }) => status === "active");
}

/** Returns `weightKg` as a whole number of 0.05 lb units. */
export function getWeightKey(weightKg: number): number {
  return Math.round((weightKg / 0.45359237) * 20);
}

export function correctSet(set: ModelSet, lift: ModelLift): ModelSet {
  const isSameWeight =
    getWeightKey(set.weightKg) === getWeightKey(lift.weightKg);
  if (isSameWeight && lift.reps === set.reps) return set;
  return {
    ...set,
    reps: lift.reps,
    weightKg: isSameWeight ? set.weightKg : lift.weightKg,
    source: set.source === "sensor" ? "sensor_edited" : set.source,
  };
}

export function applyStart(
  model: Model,
  challenge: ModelWorkout["challenge"],
): void {
  if (findLiveWorkout(model)) return;
  model.workouts.push({
    key: model.nextKey++,
    state: "in_progress",
    startedAt: model.now,
    endedAt: null,
    updatedAt: model.now,
    bodyWeightKg: model.bodyWeightKg,
    challenge,
    sets: [],
  });
}

/** Any write to the live workout restarts its expiry period. */
export function applyLiveWrite(model: Model): void {
  const live = findLiveWorkout(model);
  if (live) live.updatedAt = model.now;
}

export function applyLogSet(
  model: Model,
  values: Omit<ModelSet, "key" | "completedAt">,
): void {
  const live = findLiveWorkout(model);
  if (!live || model.isDisplayedSetConsumed) return;
  model.isDisplayedSetConsumed = true;
  const completedAt = Math.max(
    model.now,
    live.startedAt,
    ...live.sets.map((set) => set.completedAt),
  );
  live.sets.push({ ...values, key: model.nextKey++, completedAt });
  live.updatedAt = model.now;
}

/** Replaces the sets of a workout and of its challenge result, unless it has left `workoutState`. */
export function applySetEdit(
  model: Model,
  { workoutKey, workoutState }: WorkoutReference,
  getEditedSets: (workout: ModelWorkout) => ModelSet[],
): void {
  const workout = model.workouts.find(({ key }) => key === workoutKey);
  if (workout?.state !== workoutState) return;
  workout.sets = getEditedSets(workout);
  workout.updatedAt = model.now;
  for (const result of model.enrollments.flatMap(({ results }) => results)) {
    if (result.workoutKey === workoutKey) result.sets = workout.sets;
  }
}

export function applyDiscard(model: Model): void {
  const live = findLiveWorkout(model);
  if (!live) return;
  live.state = "discarded";
  live.sets = [];
}

export function applySave(model: Model, keepDayOpen: boolean): void {
  const live = findLiveWorkout(model);
  if (!live) return;
  if (live.sets.length === 0) return applyDiscard(model);
  live.state = "completed";
  live.endedAt = Math.max(
    live.startedAt + MIN_DURATION_MS,
    ...live.sets.map((set) => set.completedAt),
  );

  if (!live.challenge) return;
  const { enrollmentIndex, day } = live.challenge;
  const enrollment = model.enrollments[enrollmentIndex];
  if (enrollment?.status !== "active") return;
  enrollment.lastActiveAt = Math.max(enrollment.lastActiveAt, live.endedAt);
  if (keepDayOpen || day !== enrollment.currentDay) return;
  enrollment.results.push({ day, workoutKey: live.key, sets: live.sets });
  if (day === LAST_CHALLENGE_DAY) enrollment.status = "completed";
  else enrollment.currentDay++;
}

/** The 12-hour rule, which runs at launch and on return to the foreground. */
export function applyExpiry(model: Model): void {
  const live = findLiveWorkout(model);
  if (live && model.now - live.updatedAt > WORKOUT_EXPIRY_MS)
    applySave(model, false);
}

export function applyStartChallenge(model: Model, currentDay = 1): void {
  if (findActiveEnrollment(model)) return;
  model.enrollments.push({
    status: "active",
    currentDay,
    lastActiveAt: model.now,
    results: [],
  });
}

export function applyResumeChallenge(model: Model): void {
  const active = findActiveEnrollment(model);
  if (active) active.lastActiveAt = Math.max(active.lastActiveAt, model.now);
}

export function applyLeaveChallenge(model: Model): void {
  const active = findActiveEnrollment(model);
  if (active) active.status = "abandoned";
}
