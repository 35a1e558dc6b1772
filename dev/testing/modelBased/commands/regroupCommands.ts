import { regroupJournalSet } from "../../../../src/store/history/journalThunks";
import { selectExerciseGetter } from "../../../../src/store/profile/selectors";
import { regroupSet } from "../../../../src/store/workout/regroupThunks";
import type { Regrouping } from "../../../../src/training/history/regroupSets";
import {
  applySetEdit,
  correctModelSet,
  type ModelSet,
  type ModelWorkout,
} from "../model";
import { targetRandomSet } from "./editCommands";
import { EXERCISE_IDS, pickRandom } from "./randomValues";
import type { CommandFactory } from "./types";

type GetExercise = ReturnType<typeof selectExerciseGetter>;

const MAX_REPS = 100;

function withReps(set: ModelSet, reps: number): ModelSet {
  return correctModelSet(set, { ...set, reps });
}

/** Returns null where `regrouping` does not apply. */
function regroupModelSets(
  sets: readonly ModelSet[],
  { setKey, newKey }: { setKey: number; newKey: number },
  regrouping: Regrouping,
  getExercise: GetExercise,
): ModelSet[] | null {
  const index = sets.findIndex(({ key }) => key === setKey);
  const [previous, set] = [sets[index - 1], sets[index]];
  if (!set) return null;
  const [before, after] = [sets.slice(0, index), sets.slice(index + 1)];

  function convertReps(
    { reps, source, exerciseId }: ModelSet,
    toId: string,
  ): number {
    if (source !== "sensor") return reps;
    const count = getExercise(exerciseId).perSide ? 2 * reps : reps;
    return Math.min(
      MAX_REPS,
      getExercise(toId).perSide ? Math.ceil(count / 2) : count,
    );
  }

  switch (regrouping.type) {
    case "join": {
      if (previous?.seconds !== null || set.seconds !== null) return null;
      const reps = previous.reps + convertReps(set, previous.exerciseId);
      if (reps > MAX_REPS) return null;
      return [...before.slice(0, -1), withReps(previous, reps), ...after];
    }
    case "split": {
      const secondReps = set.reps - regrouping.firstReps;
      if (secondReps < 1) return null;
      const second = { ...withReps(set, secondReps), key: newKey };
      return [...before, withReps(set, regrouping.firstReps), second, ...after];
    }
    case "move": {
      const { exerciseId } = regrouping;
      const metric = set.seconds === null ? "reps" : "duration";
      if (
        exerciseId === set.exerciseId ||
        getExercise(exerciseId).metric !== metric
      )
        return null;
      const reps = convertReps(set, exerciseId);
      const kind = set.kind === "drop" ? "working" : set.kind;
      return [...before, { ...set, exerciseId, reps, kind }, ...after];
    }
  }
}

function createRegroupFactory(
  workoutState: ModelWorkout["state"],
): CommandFactory {
  return (context) =>
    targetRandomSet(workoutState, (target, random) => {
      const { workoutId, workoutKey, setId, setKey } = target;
      const regrouping = pickRandom<Regrouping>(
        [
          { type: "join" },
          { type: "split", firstReps: 2 },
          { type: "move", exerciseId: pickRandom(EXERCISE_IDS, random) },
        ],
        random,
      );
      return {
        thunk:
          workoutState === "completed"
            ? regroupJournalSet(workoutId, setId, regrouping)
            : regroupSet(setId, regrouping),
        updateModel(model) {
          const sets = regroupModelSets(
            model.workouts.find(({ key }) => key === workoutKey)?.sets ?? [],
            { setKey, newKey: model.nextKey++ },
            regrouping,
            context.app.select(selectExerciseGetter),
          );
          if (sets) applySetEdit(model, target, () => sets);
        },
      };
    })(context);
}

export const REGROUP_COMMANDS = {
  regroupSet: createRegroupFactory("in_progress"),
  regroupJournalSet: createRegroupFactory("completed"),
} satisfies Record<string, CommandFactory>;
