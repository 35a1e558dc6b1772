import { groupBy, maxBy, sumBy } from "../../utils/collections";
import { addDays, countDaysBetween } from "../dates";
import type { LoadedExercise } from "../progression/loadScale";
import type { LocalDay } from "../types";
import {
  findLevelSet,
  getLiftChange,
  getLiftTrend,
  isGain,
  scoreSets,
  type LiftChange,
  type LiftTrend,
} from "./liftTrend";
import { downsamplePoints, type DayValue } from "./trends";
import type { TrendSet } from "./trendSets";

/** A smaller change is within the noise of good and bad days. */
const MIN_REAL_CHANGE = 0.015;
const MIN_INTERVAL_DAYS = 7;
/** A lift that was last done this long before the latest one is no longer listed. */
const DROPPED_AFTER_DAYS = 42;

type GetExercise = (exerciseId: string) => LoadedExercise;

export interface StrengthTrend {
  /** The change since the first point, where 0.1 is 10% stronger. Empty if no lift was repeated. */
  points: DayValue[];
  /** The lifts behind `points`, dropped ones included. */
  liftCount: number;
  /** The lifts that the user still does. */
  lifts: LiftTrend[];
}

/** A lift shares in the trend between its first day and the day when it was due again. Both are exclusive. */
function getMembership({ points }: LiftTrend): {
  firstDay: LocalDay;
  dueDay: LocalDay;
} {
  const days = points.map(({ day }) => day);
  const [previousDay, lastDay] = days.slice(-2) as [LocalDay, LocalDay];
  const intervalDays = countDaysBetween(previousDay, lastDay);
  return {
    firstDay: days[0] ?? previousDay,
    dueDay: addDays(lastDay, Math.max(MIN_INTERVAL_DAYS, intervalDays)),
  };
}

/**
 * A chain-linked index: each day moves it by the geometric mean of the changes of the
 * lifts that share in it. Lifts are compared only with themselves, so their weights never meet.
 */
function chainLifts(lifts: readonly LiftTrend[]): DayValue[] {
  const memberships = lifts.map(getMembership);
  const steps = lifts.flatMap(({ points }) =>
    points.map(({ day, value }, index) => ({
      day,
      logChange: Math.log(value / (points[index - 1]?.value ?? value)),
    })),
  );
  let logIndex = 0;
  return [...groupBy(steps, ({ day }) => day)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([day, daySteps]) => {
      const members = memberships.filter(
        ({ firstDay, dueDay }) => firstDay < day && day < dueDay,
      );
      logIndex +=
        sumBy(daySteps, (step) => step.logChange) / Math.max(1, members.length);
      return { day, value: Math.expm1(logIndex) };
    });
}

/** Returns the trend from the day `from` on. `sets` are oldest first. */
export function getStrengthTrend(
  sets: readonly TrendSet[],
  getExercise: GetExercise,
  from: LocalDay,
): StrengthTrend {
  const lifts = [...groupBy(sets, (set) => set.exerciseId)].flatMap(
    ([exerciseId, liftSets]) =>
      getLiftTrend(liftSets, getExercise(exerciseId), from) ?? [],
  );
  const points = chainLifts(lifts);
  const cutoffDay = addDays(points.at(-1)?.day ?? from, -DROPPED_AFTER_DAYS);
  return {
    points: downsamplePoints(points),
    liftCount: lifts.length,
    lifts: lifts.filter((lift) =>
      lift.points.some(({ day }) => day >= cutoffDay),
    ),
  };
}

export function getVerdict(change: number): "up" | "level" | "down" {
  if (Math.abs(change) < MIN_REAL_CHANGE) return "level";
  return change > 0 ? "up" : "down";
}

/** Compares each lift's final level with its level before the day `from`, or else with its first set. */
export function findBiggestGain(
  sets: readonly TrendSet[],
  getExercise: GetExercise,
  from: LocalDay,
): LiftChange | null {
  const changes = [...groupBy(sets, (set) => set.exerciseId)].flatMap(
    ([exerciseId, liftSets]) => {
      const scoredSets = scoreSets(liftSets, getExercise(exerciseId));
      const before =
        findLevelSet(scoredSets.filter(({ day }) => day < from)) ??
        scoredSets[0];
      const after = findLevelSet(scoredSets.filter(({ day }) => day >= from));
      return before && after ? getLiftChange(before, after) : [];
    },
  );
  return maxBy(changes.filter(isGain), ({ change }) => change) ?? null;
}
