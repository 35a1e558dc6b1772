import { findBundledMetadata } from "../../catalog/exercises";
import { MUSCLE_GROUPS, type MuscleGroup } from "../../catalog/types";
import { fold } from "../../utils/text";
import { matchCatalog } from "./matchCatalog";

/** The first that fits wins: a leg curl is no curl, and an upright row no row. */
const HINTS: readonly (readonly [MuscleGroup, RegExp])[] = [
  ["full_body", /clean|snatch|thruster|burpee|swing|carry|farmer/],
  [
    "core",
    /\babs?\b|\bcore|crunch|plank|planch|sit ?up|twist|(leg|knee) raise|oblique|abdo|addom|bauch|gainage/,
  ],
  [
    "legs",
    /\blegs?\b|squat|lunge|calf|calves|glute|\bhip|quad|hamstring|romanian|step up|\bbein|kniebeug|waden|jambe|cuisse|fente|mollet|sentadilla|pierna|zancada|gemelo|gambe|affond|polpacc|agachamento/,
  ],
  ["triceps", /tri[cz]ep|tricip|skull|push ?down|kickback|close grip bench/],
  [
    "shoulders",
    /shoulder|delt|overhead press|militar|(lateral|front)\b.*raise|upright|face.*pull|reverse fl|schulter|seitheben|epaule|hombro|spalle|elevac|elevation|alzate/,
  ],
  ["biceps", /bi[cz]ep|bicip|curl|forearm|rosca/],
  [
    "back",
    /\bback|\brow|pull|\bchin|\blats?\b|deadlift|shrug|rucken|rudern|latzug|klimmz|kreuzheben|tirage|traction|\brem[oa]|jalon|dominada|peso muerto|stacco|trazion/,
  ],
  [
    "chest",
    /chest|bench|push ?up|\bfl[yi]|\bpec|crossover|\bdips?\b|cline.*press|brust|bankdruck|liegestutz|couche|pompes|banca|apertura|panca|croci|supino/,
  ],
];

export function findMuscleGroupByName(
  category: string,
): MuscleGroup | undefined {
  return MUSCLE_GROUPS.find((group) => group === category.toLowerCase());
}

function findMuscleHint(text: string): MuscleGroup | undefined {
  const folded = fold(text);
  return HINTS.find(([, pattern]) => pattern.test(folded))?.[0];
}

/** A first guess for an exercise outside the catalog. The preview can change it. */
export function guessMuscleGroup(name: string, category: string): MuscleGroup {
  return (
    findMuscleGroupByName(category) ??
    findBundledMetadata(matchCatalog(name)?.exerciseId ?? "")?.muscleGroup ??
    findMuscleHint(category) ??
    findMuscleHint(name) ??
    "full_body"
  );
}
