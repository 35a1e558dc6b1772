import { samples } from "../motion/timeline";
import type { Motion, Motions } from "../motion/types";
import { figureAt } from "../scene/scene";

/** The same for two motions that differ only in cameras, tempo or tint. */
function fingerprint(motion: Motion): string {
  return samples(motion, 2)
    .map((moment) => figureAt(motion, moment))
    .flatMap(({ bones, dumbbells }) => [...Object.values(bones), ...dumbbells])
    .flatMap(({ position, rotation }) => [
      ...position,
      ...[...rotation].map((part) => part * 10),
    ])
    .map(Math.round)
    .join();
}

/** Every exercise has a motion of its own, and every motion an exercise. */
export function checkCoverage(
  exerciseIds: string[],
  motions: Motions,
): string[] {
  const errors = exerciseIds
    .filter((id) => !(id in motions))
    .map((id) => `${id} has no motion`);
  const owners = new Map<string, string>();
  for (const [id, motion] of Object.entries(motions)) {
    if (!exerciseIds.includes(id)) errors.push(`${id} is not in the catalog`);
    const print = fingerprint(motion);
    const twin = owners.get(print);
    if (twin) errors.push(`${id} has the same motion as ${twin}`);
    owners.set(print, id);
  }
  return errors;
}
