import type { AppThunk } from "../../../../src/store/types";
import * as planThunks from "../../../../src/store/workout/planThunks";
import {
  SET_KINDS,
  type ActiveWorkout,
  type PlanItem,
} from "../../../../src/training/types";
import { getPairableGroups } from "../../../../src/training/workout/arrangement";
import {
  getOpenSets,
  hasOpenSets,
} from "../../../../src/training/workout/plan";
import { applyActiveWrite } from "../model";
import { EXERCISE_IDS, pickRandom } from "./randomValues";
import type { CommandFactory, Random } from "./types";

/** Returns a factory that edits the plan at a random one of the targets that the UI would offer. */
function editRandomTarget<Target>(
  listTargets: (activeWorkout: ActiveWorkout) => readonly Target[],
  createThunk: (target: Target, random: Random) => AppThunk,
): CommandFactory {
  return ({ app, random }) => {
    const targets = listTargets(app.getActiveWorkout());
    if (targets.length === 0) return undefined;
    const thunk = createThunk(pickRandom(targets, random), random);
    return { thunk, updateModel: applyActiveWrite };
  };
}

function listItems({ plan }: ActiveWorkout): PlanItem[] {
  return plan.items;
}

function listUnplannedExerciseIds({ plan }: ActiveWorkout): string[] {
  return EXERCISE_IDS.filter((id) =>
    plan.items.every(({ exerciseId }) => exerciseId !== id),
  );
}

/** These require a workout in progress. */
export const PLAN_COMMANDS = {
  skipSet: editRandomTarget(
    (workout) => getOpenSets(workout).slice(0, 1),
    ({ id }) => planThunks.skipSet(id),
  ),
  restoreSet: editRandomTarget(
    ({ plan }) => plan.sets.filter(({ isSkipped }) => isSkipped),
    ({ id }) => planThunks.restoreSet(id),
  ),
  changeSetKind: editRandomTarget(getOpenSets, (set, random) => {
    const otherKinds = SET_KINDS.filter((kind) => kind !== set.kind);
    return planThunks.changeSetKind(set.id, pickRandom(otherKinds, random));
  }),
  skipExercise: editRandomTarget(listItems, ({ id }) =>
    planThunks.skipExercise(id),
  ),
  jumpToExercise: editRandomTarget(listItems, ({ id }) =>
    planThunks.jumpToExercise(id),
  ),
  addSet: editRandomTarget(listItems, ({ id }) => planThunks.addSet(id)),
  moveExercise: editRandomTarget(
    ({ plan: { items } }) => [
      ...items.slice(1).map(({ id }) => [id, -1] as const),
      ...items.slice(0, -1).map(({ id }) => [id, 1] as const),
    ],
    ([id, direction]) => planThunks.moveExercise(id, direction),
  ),
  pairExercise: editRandomTarget(
    (workout) =>
      listItems(workout).filter(({ id }) => getPairableGroups(workout, id)),
    ({ id }) => planThunks.pairExercise(id),
  ),
  unpairExercise: editRandomTarget(
    ({ plan }) => plan.items.filter(({ supersetId }) => supersetId !== null),
    ({ id }) => planThunks.unpairExercise(id),
  ),
  swapExercise: editRandomTarget(
    (workout) =>
      listItems(workout)
        .filter((item) => hasOpenSets(workout, item.id))
        .flatMap((item) =>
          listUnplannedExerciseIds(workout).map((id) => [item.id, id] as const),
        ),
    ([itemId, exerciseId]) => planThunks.swapExercise(itemId, exerciseId),
  ),
  addExercise: editRandomTarget(listUnplannedExerciseIds, (id) =>
    planThunks.addExercises([id]),
  ),
} satisfies Record<string, CommandFactory>;
