import type { Language, Units } from "../../catalog/types";
import type { Sql } from "../../db/sql";
import { localDayAt } from "../../training/dates";
import type { LocalDay, LoggedSet } from "../../training/types";
import { toKg } from "../../training/weights";
import { groupBy } from "../../utils/collections";
import type { FileSet, FileWorkout, TrainingLog } from "../csv/types";
import { TransferError } from "../problems";
import { firstChoices, type Choice } from "./choices";
import { readKnown, type Known, type KnownWorkout } from "./known";

/** An import that has written nothing yet. */
export interface ImportDraft {
  fileName: string;
  log: TrainingLog;
  known: Known;
  choices: Choice[];
  /** The user's answer, for weights that have no unit in the file. */
  units: Units | null;
  /** The language of the labels that the import adds to set notes. */
  language: Language;
}

export interface PlannedSet {
  read: FileSet;
  choice: Choice;
  weightKg: number;
}

export interface PlannedWorkout {
  read: FileWorkout;
  sets: PlannedSet[];
  /** The stored workout that these sets join, if it isn't a new one. */
  joins: KnownWorkout | undefined;
}

export interface ExercisePreview {
  choice: Choice;
  setCount: number;
  heaviestKg: number;
}

/** Only what is new. The preview shows it, and the import writes it. */
export interface ImportPlan {
  workouts: PlannedWorkout[];
  /** The most used first. */
  exercises: ExercisePreview[];
  setCount: number;
  days: LocalDay[];
  knownCount: number;
}

export async function draftImport(
  sql: Sql,
  fileName: string,
  log: TrainingLog,
  language: Language,
): Promise<ImportDraft> {
  const known = await readKnown(sql, log);
  const choices = await firstChoices(sql, log);
  return { fileName, log, known, choices, units: null, language };
}

/** The sets past each exercise's stored ones. None if the two no longer line up. */
function setsBeyond(
  stored: readonly LoggedSet[] | null,
  sets: readonly PlannedSet[],
): PlannedSet[] {
  if (!stored) return [];
  const unseen = groupBy<LoggedSet, string | null>(
    stored,
    (set) => set.exerciseId,
  );
  const beyond = sets.filter(
    (set) => !unseen.get(set.choice.exerciseId)?.pop(),
  );
  return stored.length + beyond.length === sets.length ? beyond : [];
}

export function planImport(draft: ImportDraft): ImportPlan {
  const { log, known, choices, units } = draft;
  if (log.needsUnits && !units) throw new TransferError({ code: "unitNeeded" });
  const choiceFor = new Map(choices.map((each) => [each.exercise, each]));

  function planSet(read: FileSet): PlannedSet {
    const choice = choiceFor.get(read.exercise) as Choice;
    // Assistance is logged below zero, and counts as bodyweight.
    const kg = toKg(Math.max(0, read.weight), read.units ?? units ?? "kg");
    return { read, choice, weightKg: choice.halved ? kg / 2 : kg };
  }

  const workouts = log.workouts
    .map((read) => {
      const joins = known.get(read);
      const sets = read.sets.map(planSet);
      return { read, joins, sets: joins ? setsBeyond(joins.sets, sets) : sets };
    })
    .filter(({ sets }) => sets.length > 0);

  const allSets = workouts.flatMap(({ sets }) => sets);
  const exercises = [...groupBy(allSets, (set) => set.choice)]
    .map(([choice, sets]) => ({
      choice,
      setCount: sets.length,
      heaviestKg: sets.reduce((most, set) => Math.max(most, set.weightKg), 0),
    }))
    .sort((a, b) => b.setCount - a.setCount);

  return {
    workouts,
    exercises,
    setCount: allSets.length,
    days: workouts.map(({ read }) => localDayAt(read.start, 0)),
    knownCount: log.workouts.length - workouts.length,
  };
}
