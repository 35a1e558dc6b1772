import { getBundledExercises } from "../../src/catalog/exercises";
import type { Random } from "./createSets";

const CUES = getBundledExercises("en").flatMap(({ cues }) => cues);

/** The catalog's cues give notes a natural vocabulary, and the figures make nearly all of them distinct. */
export function createNote(random: Random): string {
  const cue = CUES[Math.floor(random() * CUES.length)];
  const pulse = 100 + Math.floor(80 * random());
  return `Pulse ${pulse}. ${cue}`;
}
