import type { BodyRegion, RegionLoad } from "../history/balance";
import { clamp } from "../limits";
import { LARGE_REGIONS, sortRegions } from "./movements";

/** "Lately" is this many days. */
export const RECENT_DAY_COUNT = 28;

/** A region has recovered once a whole day without training lies behind it. */
const MIN_RECOVERY_DAYS = 2;

/** After this long, a split would leave some muscles untrained for weeks. */
const FULL_BODY_AFTER_DAYS = 6;
const FULL_BODY_REGIONS = [...LARGE_REGIONS, "shoulders", "core"];

const MINUTES_PER_REGION = 12;
const REGION_COUNT = { min: 2, max: 4 };

type Load = Pick<RegionLoad, "region" | "setCount" | "daysSince">;

/** What is true of all the regions of a workout. */
export interface RestReason {
  kind: "untrained" | "rested" | "recent";
  /** Days since any of them was trained. Infinite if none was lately. */
  dayCount: number;
}

function getRestDays(
  loads: readonly Load[],
  regions: readonly BodyRegion[],
): number {
  return Math.min(
    ...loads
      .filter(({ region }) => regions.includes(region))
      .map(({ daysSince }) => daysSince ?? Infinity),
  );
}

/**
 * Chooses among `trainable` the regions that have rested longest, and of equally
 * rested ones those with the fewest sets. One is large, if a large one has recovered.
 */
export function chooseRegions(
  loads: readonly Load[],
  trainable: readonly BodyRegion[],
  minutes: number,
): BodyRegion[] {
  if (getRestDays(loads, trainable) >= FULL_BODY_AFTER_DAYS)
    return trainable.filter((region) => FULL_BODY_REGIONS.includes(region));

  const ranked = sortRegions(trainable)
    .flatMap((region) => loads.filter((load) => load.region === region))
    .map((load) => ({
      ...load,
      daysSince: load.daysSince ?? RECENT_DAY_COUNT + 1,
    }))
    .sort((a, b) => b.daysSince - a.daysSince || a.setCount - b.setCount);
  const recovered = ranked.filter(
    ({ daysSince }) => daysSince >= MIN_RECOVERY_DAYS,
  );
  const regions = (recovered.length > 0 ? recovered : ranked).map(
    ({ region }) => region,
  );
  const large = regions.filter((region) => LARGE_REGIONS.includes(region));
  const count = clamp(Math.round(minutes / MINUTES_PER_REGION), REGION_COUNT);
  return sortRegions(
    [...new Set([...large.slice(0, 1), ...regions])].slice(0, count),
  );
}

export function getRestReason(
  loads: readonly Load[],
  regions: readonly BodyRegion[],
): RestReason {
  const dayCount = getRestDays(loads, regions);
  if (dayCount > RECENT_DAY_COUNT) return { kind: "untrained", dayCount };
  return {
    kind: dayCount >= MIN_RECOVERY_DAYS ? "rested" : "recent",
    dayCount,
  };
}
