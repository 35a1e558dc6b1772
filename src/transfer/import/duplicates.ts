import { DAY, MINUTE } from "../../training/dates";
import { hasKnownDuration } from "../../training/workout/lifecycle";
import { NOON } from "../csv/dates";
import type { Tracker, WallTime } from "../csv/types";
import { haveSameSets, pairSets } from "./compareSets";
import { getMissingDetails } from "./setDetails";
import { getBaseKey } from "./sourceKeys";
import type {
  ConvertedWorkout,
  ImportDraft,
  PlannedSet,
  StoredWorkout,
} from "./types";

export interface WorkoutMatch {
  workout: ConvertedWorkout;
  stored: StoredWorkout;
  /** Both come from the same entry of the same tracker. */
  hasSameSource: boolean;
  hasSameSets: boolean;
  distanceMin: number;
}

/** A day with no clock time is stored at noon, with no duration. */
function hasClockTime(start: WallTime, hasDuration: boolean): boolean {
  return hasDuration || (start - NOON) % DAY !== 0;
}

function compareWorkouts(
  workout: ConvertedWorkout,
  stored: StoredWorkout,
  tracker: Tracker,
): WorkoutMatch | null {
  const { read, fileSets } = workout;
  const versions = [...stored.importedVersions, stored.currentSets];
  const choices = new Set(fileSets.map(({ choice }) => choice));
  const exerciseIds = new Set([...choices].map((each) => each.exerciseId));
  const sharesExercise = versions.some((sets) =>
    sets.some(({ exerciseId }) => exerciseIds.has(exerciseId)),
  );
  const hasSameKey =
    read.sourceKey !== null &&
    getBaseKey(read.sourceKey) === getBaseKey(stored.sourceKey ?? "");
  // Two spreadsheets may each hold a different workout of one day.
  const hasSameSource =
    read.id === stored.id ||
    (hasSameKey && (tracker !== "Spreadsheet" || sharesExercise));
  const distanceMin = hasSameSource
    ? 0
    : Math.abs(
        Math.floor(read.start / MINUTE) - Math.floor(stored.wallStart / MINUTE),
      );
  const isSameMinute =
    distanceMin === 0 &&
    hasClockTime(read.start, read.durationSec !== null) &&
    hasClockTime(stored.wallStart, hasKnownDuration(stored));
  // The numbers of a single exercise can be equal by chance.
  const allowsOtherNames = hasSameSource || choices.size > 1;
  const hasSameSets = versions.some((sets) =>
    haveSameSets(sets, fileSets, allowsOtherNames),
  );
  return hasSameSource || hasSameSets || (isSameMinute && sharesExercise)
    ? { workout, stored, hasSameSource, hasSameSets, distanceMin }
    : null;
}

function compareMatches(a: WorkoutMatch, b: WorkoutMatch): number {
  function prefer(isBetter: (match: WorkoutMatch) => boolean): number {
    return Number(isBetter(b)) - Number(isBetter(a));
  }
  return (
    prefer(({ workout, stored }) => workout.read.id === stored.id) ||
    a.distanceMin - b.distanceMin ||
    prefer(({ hasSameSets }) => hasSameSets) ||
    prefer(({ workout, stored }) => workout.read.sourceKey === stored.sourceKey)
  );
}

/** Matches the file's workouts to stored ones, one to one and nearest first. */
export function matchWorkouts(
  workouts: readonly ConvertedWorkout[],
  { candidates, log }: ImportDraft,
): Map<ConvertedWorkout, WorkoutMatch> {
  const possibleMatches = workouts.flatMap((workout) =>
    (candidates.get(workout.read) ?? []).flatMap(
      (stored) => compareWorkouts(workout, stored, log.tracker) ?? [],
    ),
  );
  const matches = new Map<ConvertedWorkout, WorkoutMatch>();
  const matchedWorkouts = new Set<StoredWorkout>();
  for (const match of possibleMatches.sort(compareMatches)) {
    if (matches.has(match.workout) || matchedWorkouts.has(match.stored))
      continue;
    matches.set(match.workout, match);
    matchedWorkouts.add(match.stored);
  }
  return matches;
}

export interface Additions {
  sets: PlannedSet[];
  /** The file has a superset or a time for a set that is stored without it. */
  hasDetails: boolean;
  /** With `sets` added, the stored workout still differs from the file's. */
  hasConflict: boolean;
}

/** Returns what a later export adds to a workout that was imported from the same tracker. */
export function findAdditions(match: WorkoutMatch): Additions {
  const { stored, hasSameSource, hasSameSets } = match;
  const { fileSets } = match.workout;
  const importedSets = stored.importedVersions.at(-1);
  if (!hasSameSource || !importedSets)
    return { sets: [], hasDetails: false, hasConflict: !hasSameSets };

  const isEdited = stored.editedAt !== null;
  const hasDetails =
    !isEdited &&
    [...pairSets(stored.currentSets, fileSets)].some(
      ([{ read }, set]) => getMissingDetails(set, read) !== null,
    );
  if (hasSameSets) return { sets: [], hasDetails, hasConflict: false };

  // An export made in the middle of a workout holds only its first sets. In an
  // edited workout, the user may already have added the rest, or deleted them.
  const pairs = pairSets(importedSets, fileSets);
  const unpairedSets = fileSets.filter((set) => !pairs.has(set));
  const hasGrown = pairs.size === importedSets.length;
  if (hasGrown && !isEdited)
    return { sets: unpairedSets, hasDetails, hasConflict: false };

  // Release 1.2.0 imported no timed sets, so the user cannot have deleted those.
  const hasTimedSets = [...importedSets, ...stored.currentSets].some(
    ({ seconds }) => seconds !== null,
  );
  const sets = hasTimedSets
    ? []
    : unpairedSets.filter(({ read }) => read.seconds !== null);
  const hasConflict = !hasGrown || sets.length < unpairedSets.length;
  return { sets, hasDetails, hasConflict };
}
