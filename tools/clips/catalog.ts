import exercises from "../../src/catalog/data/exercises.json";
import english from "../../src/catalog/data/text/en.json";
import type { ExerciseMetadata, ExerciseText } from "../../src/catalog/types";
import type { Motion } from "./motion/types";
import { MOTIONS } from "./motions";

export interface Clip {
  exercise: ExerciseMetadata;
  motion: Motion;
}

export const EXERCISES = exercises as ExerciseMetadata[];
export const ENGLISH: Record<string, ExerciseText> = english;

export function getClip(id: string): Clip {
  const exercise = EXERCISES.find((candidate) => candidate.id === id);
  const motion = MOTIONS[id];
  if (!exercise) throw new Error(`The catalog has no exercise "${id}"`);
  if (!motion) throw new Error(`"${id}" has no motion`);
  return { exercise, motion };
}

/** A muscle group's name stands for those of its exercises that have a motion. */
export function clipsNamed(names: string[]): Clip[] {
  return names.flatMap((name) => {
    const group = EXERCISES.filter(
      ({ id, muscleGroup }) => muscleGroup === name && id in MOTIONS,
    );
    return group.length > 0
      ? group.map(({ id }) => getClip(id))
      : [getClip(name)];
  });
}
