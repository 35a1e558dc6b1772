import { DUMBBELL_WORDS } from "../../catalog/names";
import type { LoadType } from "../../catalog/types";
import { fold } from "../../utils/text";

/** The patterns match folded names. The first that fits wins. */
const EQUIPMENT_WORDS: readonly (readonly [LoadType, RegExp])[] = [
  ["dumbbell", new RegExp(`\\b(${DUMBBELL_WORDS.join("|")})\\b|\\bkurzhantel`)],
  [
    "external",
    /\b(barbell|(ez|trap|t) bar|cables?|machine|smith|bands?|kettlebell|plate|barre|poulie|maschine|barra|polea|maquina|bilanciere|cav[oi]|macchina)\b|\b(langhantel|kabel)/,
  ],
  // These lifts are done only on a machine.
  [
    "external",
    /\b((push|pull) ?downs?|crossovers?|pec deck|leg (press|extensions?))\b/,
  ],
  ["bodyweight", /\b(body ?weight|weighted)\b/],
];

const ONE_HANDED = /\b(one|single|1) (arm|hand)|\bgoblet\b|\beinarm/;

/** Returns the load type that an exercise's name states, as "Row (Cable)" does. */
export function findNamedLoadType(name: string): LoadType | undefined {
  const folded = fold(name);
  return EQUIPMENT_WORDS.find(([, pattern]) => pattern.test(folded))?.[0];
}

/** Returns how many dumbbells a dumbbell exercise of this name takes. */
export function getNamedDumbbellCount(name: string): 1 | 2 {
  return ONE_HANDED.test(fold(name)) ? 1 : 2;
}

/** True of "Bench Press (Dumbbell)", but not of "Bench Press" or "One-Arm Dumbbell Press". */
export function namesTwoDumbbells(name: string): boolean {
  return (
    findNamedLoadType(name) === "dumbbell" && getNamedDumbbellCount(name) === 2
  );
}
