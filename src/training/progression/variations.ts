import { LEVELS, type ExerciseMetadata } from "../../catalog/types";
import type { ReasonCode } from "./reasonCodes";

export interface VariationOffer {
  exerciseId: string;
  direction: "easier" | "harder";
}

/** Returns the variation to offer where the dial has no further step. */
export function getVariationOffer(
  reasonCode: ReasonCode,
  { easierId, harderId }: Pick<ExerciseMetadata, "easierId" | "harderId">,
): VariationOffer | null {
  if (reasonCode === "at_top" && harderId)
    return { exerciseId: harderId, direction: "harder" };
  if ((reasonCode === "at_bottom" || reasonCode === "heavy_start") && easierId)
    return { exerciseId: easierId, direction: "easier" };
  return null;
}

/**
 * Keeps the `alternatives` that are no harder than `exercise` and load no other
 * joint. Those with fewer loaded joints come first, then its easier variation.
 */
export function filterGentler<Entry extends ExerciseMetadata>(
  exercise: ExerciseMetadata,
  alternatives: readonly Entry[],
): Entry[] {
  const isEasierVariation = ({ id }: Entry): number =>
    Number(id === exercise.easierId);
  return alternatives
    .filter(
      (other) =>
        other.id !== exercise.harderId &&
        other.easierId !== exercise.id &&
        !other.cautions.includes("plateContact") &&
        LEVELS.indexOf(other.level) <= LEVELS.indexOf(exercise.level) &&
        other.loadedJoints.every((joint) =>
          exercise.loadedJoints.includes(joint),
        ),
    )
    .sort(
      (a, b) =>
        a.loadedJoints.length - b.loadedJoints.length ||
        isEasierVariation(b) - isEasierVariation(a),
    );
}
