import { findBundledMetadata } from "../../catalog/exercises";
import type { Exercise, ExerciseMetadata } from "../../catalog/types";
import { fold } from "../../utils/text";
import { findNamedLoadType } from "../../training/equipment/namedEquipment";

/** Patterns for folded names, each with its catalog ids, the closest first. The first pattern that fits wins. */
const VERSIONS: readonly (readonly [RegExp, ...string[]])[] = [
  [/\b(neck curl|nordic|jump|pistol|(pull|chin|push) ?ups?\b)/],
  [
    /calf|calves|mollet|waden|gemelo|polpacc/,
    "calf-raise",
    "single-leg-calf-raise",
  ],
  [
    /(leg|hamstring) curl|beinbeug|femoral/,
    "romanian-deadlift",
    "single-leg-romanian-deadlift",
  ],
  [
    /leg extension|beinstreck|extension de pierna/,
    "split-squat",
    "goblet-squat",
  ],
  [
    /leg press|hack|beinpresse|presse a cuisse|prensa|press de pierna/,
    "goblet-squat",
    "front-squat",
  ],
  [/bulgar/, "bulgarian-split-squat"],
  [/split squat/, "split-squat"],
  [/lunge|fente|ausfallschritt|zancada|affond/, "reverse-lunge"],
  [/front squat/, "front-squat"],
  [/sumo/, "sumo-squat"],
  [/squat|kniebeuge|sentadilla/, "squat", "goblet-squat"],
  [/romanian|\brdl|roumain|ruman|rumeno/, "romanian-deadlift"],
  [/(stiff|straight) leg.*deadlift/, "stiff-leg-deadlift"],
  [/deadlift|souleve de terre|kreuzheben|peso muerto|stacco/, "deadlift"],
  [/good morning/, "good-morning"],
  [/hip thrust|empuje de cadera/, "hip-thrust", "glute-bridge"],
  [/glute bridge/, "glute-bridge"],
  [/thruster/, "thruster"],
  [/clean.*(press|jerk)/, "clean-and-press"],
  [/\bclean/, "hang-clean"],
  [/shrug|encogimiento|scrollat/, "shrug"],
  [/snatch/, "snatch"],
  [/face.*pull/, "face-pull"],
  [/upright row/, "upright-row"],
  [/rear delt|reverse.*(fly|flies|pec deck)|oiseau/, "reverse-fly"],
  [
    /(lateral|side).*raise|seitheben|(elevation|elevacion|alzate|aperture)\w* lateral/,
    "lateral-raise",
  ],
  [
    /front.*raise|frontheben|(elevation|elevacion|alzate)\w* frontal/,
    "front-raise",
  ],
  [/wrist curl/, "wrist-curl"],
  [
    /close grip.*bench|bench.*close grip|\bdips?\b.*machine|machine.*\bdips?\b/,
    "close-grip-press",
  ],
  [
    /skull ?crusher|lying tricep|french (press|curl)|press frances/,
    "skull-crusher",
  ],
  [/straight arm/, "pullover"],
  [/tricep.*kickback/, "triceps-kickback"],
  [/overhead.*tricep/, "overhead-triceps-extension"],
  [
    /(push|press) ?down|tricep.*pull ?down|trizepsdruck/,
    "triceps-kickback",
    "overhead-triceps-extension",
    "skull-crusher",
  ],
  [
    /tri[cz][ei]p.*extension|(extension|estensione).*tric[ei]p/,
    "overhead-triceps-extension",
  ],
  [
    /pull ?(down|over)|latzug|jalon|tirage vertical|lat machine/,
    "pullover",
    "one-arm-row",
  ],
  [
    /(seated|cable|machine|arm|lateral).*\brows?\b|\brows?\b.*(cable|machine)/,
    "one-arm-row",
    "bent-over-row",
  ],
  [
    /\brows?\b|rowing barre|rudern|\bremo\b|rematore/,
    "bent-over-row",
    "one-arm-row",
  ],
  [/preacher|predicador|pupitre|scott/, "preacher-curl", "concentration-curl"],
  [/hammer.*curl|marteau|martillo|martello/, "hammer-curl"],
  [/reverse.*curl/, "reverse-curl"],
  [/curl/, "biceps-curl"],
  [/^low\b.*(fly|flies|crossover)/, "standing-low-fly"],
  [/fly|flies|crossover|pec deck|ecarte|fliegende|apertura|croci/, "chest-fly"],
  [/push press/, "push-press"],
  [
    /(overhead|shoulder).*press|militar|\bohp\b|schulter(druck|presse)|militaire|press de hombro|lento/,
    "overhead-press",
  ],
  [
    /incline.*(press|bench)|(developpe|press|panca).*inclin|schragbank/,
    "incline-press",
  ],
  [/decline.*(press|bench)/, "decline-press"],
  [
    /(bench|chest) press|developpe couche|bankdruck|brustpresse|press de (banca|pecho)|panca piana/,
    "bench-press",
  ],
  [/wood ?chop/, "woodchop"],
  [/crunch/, "weighted-crunch"],
];

/** Returns the catalog's versions of a custom barbell, cable or machine lift, the closest first. */
export function findDumbbellVersions({
  name,
  loadType,
  bundled,
}: Pick<Exercise, "name" | "loadType" | "bundled">): ExerciseMetadata[] {
  // A light cable lift may be stored as a dumbbell load, so only its name rules it out.
  const namedLoadType = findNamedLoadType(name);
  const mayNeedEquipment = namedLoadType
    ? namedLoadType === "external"
    : loadType !== "bodyweight";
  if (bundled || loadType === "assisted" || !mayNeedEquipment) return [];
  const folded = fold(name);
  const [, ...ids] = VERSIONS.find(([pattern]) => pattern.test(folded)) ?? [];
  return ids.flatMap((id) => findBundledMetadata(id) ?? []);
}
