import {
  EXERCISE_METADATA,
  findBundledMetadata,
  getBundledNames,
} from "../../catalog/exercises";
import { ALIASES, DUMBBELL_WORDS, getCanonicalWord } from "../../catalog/names";
import { fold } from "../../utils/text";

/** German also joins the word to the movement: "Kurzhantelrudern". */
const DUMBBELL = new RegExp(
  `\\b(${DUMBBELL_WORDS.join("|")})\\b|\\bkurzhantel`,
  "g",
);
const FILLER =
  /\b((each|per) (side|arm|leg|hand)|with|avec|aux?|mit|con|com|de|en|a|l)\b/g;

/**
 * People do these with dumbbells or nothing, so a name needs no equipment.
 * A bare "Squat" or "Bench Press" is more often a barbell's, and a wrong match
 * would set records that no dumbbell can beat.
 */
const DUMBBELL_BY_DEFAULT = new Set(
  `arnold-press around-the-world bridge-press bulgarian-split-squat
  chest-supported-reverse-fly concentration-curl cross-body-curl curtsy-lunge
  dead-bug deadlift-to-row floor-fly floor-pullover forward-lunge frog-pump
  front-raise goblet-squat hammer-curl incline-curl incline-y-raise
  lateral-lunge lateral-raise leg-raise lunge-to-curl one-arm-floor-press
  plank-pull-through renegade-row reverse-concentration-curl reverse-lunge
  russian-twist seated-lateral-raise side-bend side-lying-external-rotation
  side-plank-hip-lift single-leg-calf-raise single-leg-hip-thrust
  single-leg-romanian-deadlift split-stance-row squeeze-press step-up
  superman-pull svend-press tate-press toe-reach v-up waiter-curl walking-lunge
  weighted-crunch weighted-sit-up windmill zottman-curl chair-supported-row
  curl-to-press farmers-carry incline-hammer-curl one-arm-floor-fly
  one-arm-hammer-curl one-arm-squat-to-press scaption split-stance-kickback
  suitcase-carry suitcase-march`.split(/\s+/),
);

/** The same goes for these names, though not for their exercises' other names. */
const DUMBBELL_NAMES = [
  "One-Arm Row",
  "Seated Palms Up Wrist Curl",
  "Seated Triceps Press",
  "Triceps Kickback",
];

/** Bodyweight exercises whose bare name is as often a machine's or a cable's. */
const ALSO_ON_MACHINE = new Set(["glute-kickback", "standing-hip-abduction"]);

/** Returns the same key for a name in any word order, singular or plural. */
function getMatchKey(name: string): string {
  return fold(name)
    .replace(DUMBBELL, " ")
    .replace(FILLER, " ")
    .replace(/\b(push|press|pull|chin|sit|step)(ups?)\b/, "$1 $2")
    .split(" ")
    .map((word) => getCanonicalWord(word).replace(/[es]+$/, ""))
    .filter(Boolean)
    .sort()
    .join(" ");
}

let idsByMatchKey: Map<string, string> | undefined;

function indexNames(): Map<string, string> {
  return new Map(
    EXERCISE_METADATA.flatMap(({ id }) =>
      [...getBundledNames(id), ...(ALIASES[id] ?? [])].map(
        (name) => [getMatchKey(name), id] as const,
      ),
    ),
  );
}

function isEquipmentImplied(exerciseId: string): boolean {
  return findBundledMetadata(exerciseId)?.loadType === "bodyweight"
    ? !ALSO_ON_MACHINE.has(exerciseId)
    : DUMBBELL_BY_DEFAULT.has(exerciseId);
}

export interface CatalogMatch {
  exerciseId: string;
  /** False where the name leaves the equipment open, so the user must say. */
  certain: boolean;
}

/** Every word must fit, so "assisted", "cable" or "barbell" in a name rules a match out. */
export function matchCatalog(name: string): CatalogMatch | null {
  idsByMatchKey ??= indexNames();
  const matchKey = getMatchKey(name);
  const exerciseId = idsByMatchKey.get(matchKey);
  if (!exerciseId) return null;
  const certain =
    fold(name).search(DUMBBELL) >= 0 ||
    isEquipmentImplied(exerciseId) ||
    DUMBBELL_NAMES.some((known) => getMatchKey(known) === matchKey);
  return { exerciseId, certain };
}
