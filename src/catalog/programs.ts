import challenge from "./data/programs/challenge.json";
import gentleStart from "./data/programs/gentle-start.json";
import pushPullLegs from "./data/programs/push-pull-legs.json";
import secondSix from "./data/programs/second-six.json";
import supersets from "./data/programs/supersets.json";
import twiceWeekly from "./data/programs/twice-weekly.json";
import upperLower from "./data/programs/upper-lower.json";
import type { CatalogItem, Level, Localized } from "./types";

export const PHASES = [
  "foundation",
  "build",
  "strength",
  "recovery",
  "peak",
] as const;
export type Phase = (typeof PHASES)[number];

/** What fitting must leave unchanged for a note to stay true. */
export interface NoteRequirements {
  exerciseIds?: string[];
  allSets?: boolean;
}

interface ProgramWorkout {
  title: Localized;
  /** Replaces the week's note. */
  note?: Localized;
  noteRequires?: NoteRequirements;
  /** The trainer plans less than last time, and does not judge the result. */
  isEasy?: boolean;
  items: CatalogItem[];
}

export interface ProgramWeek {
  /** Every day of a "recovery" week is easy. */
  phase: Phase;
  note: Localized;
  noteRequires?: NoteRequirements;
  /** Caps each exercise's sets, so that several weeks can share a workout. */
  maxSets?: number;
  /** One key of `ProgramData.workouts` per training day. */
  workoutKeys: string[];
}

/** A file of `data/programs`. */
interface ProgramData {
  id: string;
  level: Level;
  name: Localized;
  headline: Localized;
  about: Localized;
  needs: Localized;
  /** The programs that its finish recommends, the best first. */
  nextIds: string[];
  weeks: ProgramWeek[];
  workouts: Record<string, ProgramWorkout>;
}

export interface CatalogDay extends ProgramWorkout {
  day: number;
  week: number;
  note: Localized;
  isEasy: boolean;
}

export interface CatalogProgram extends ProgramData {
  daysPerWeek: number;
  days: CatalogDay[];
}

function expandProgram(data: ProgramData): CatalogProgram {
  const days = data.weeks
    .flatMap((week, weekIndex) =>
      week.workoutKeys.map((key) => {
        const { phase, note, maxSets = Infinity } = week;
        const workout = data.workouts[key];
        if (!workout)
          throw new Error(`Program ${data.id} has no workout ${key}.`);
        return {
          week: weekIndex + 1,
          note,
          isEasy: phase === "recovery",
          ...workout,
          noteRequires: (workout.note ? workout : week).noteRequires,
          items: workout.items.map((item) => ({
            ...item,
            targetSets: Math.min(item.targetSets, maxSets),
          })),
        };
      }),
    )
    .map((entry, index) => ({ ...entry, day: index + 1 }));
  return { ...data, days, daysPerWeek: days.length / data.weeks.length };
}

export const CHALLENGE = expandProgram(challenge as ProgramData);

export const PROGRAMS: CatalogProgram[] = [
  CHALLENGE,
  ...(
    [
      gentleStart,
      twiceWeekly,
      secondSix,
      supersets,
      upperLower,
      pushPullLegs,
    ] as ProgramData[]
  ).map(expandProgram),
];

/** Undefined for a rotation's id. */
export function findCatalogProgram(
  programId: string | null,
): CatalogProgram | undefined {
  return PROGRAMS.find(({ id }) => id === programId);
}

export function findCatalogDay(
  programId: string | null,
  day: number | null,
): CatalogDay | undefined {
  return findCatalogProgram(programId)?.days.find((entry) => entry.day === day);
}
