import { DUMBBELL_MODELS, UNITS } from "../../../src/catalog/types";
import { createFormat, type Format } from "../../../src/i18n/format";
import { reasonFor } from "../../../src/i18n/reason";
import { groupBy } from "../../../src/utils/collections";
import { SIMULATED_LIFTERS } from "./lifters";
import { simulateChallenge, type SimulationEntry } from "./simulateChallenge";

const SEED = 1;

function formatEntry(
  { day, suggestion, lastTime, sets }: SimulationEntry,
  format: Format,
): string {
  const { targetSets, baseReps, targetReps, weightKg } = suggestion;
  return [
    `  day ${day}`.padEnd(8),
    `plan ${targetSets} × ${baseReps}`.padEnd(11),
    `suggested ${targetReps} at ${format.weight(weightKg)}`.padEnd(26),
    `did ${sets.map((set) => set.reps).join("/")}`.padEnd(15),
    reasonFor(suggestion, lastTime, format),
  ].join("  ");
}

for (const [name, lifter] of Object.entries(SIMULATED_LIFTERS)) {
  for (const dumbbellModel of DUMBBELL_MODELS) {
    for (const units of UNITS) {
      const equipment = { dumbbellModel, units, hasBench: true };
      const entriesByExercise = groupBy(
        simulateChallenge(lifter, equipment, SEED),
        (entry) => entry.suggestion.exerciseId,
      );
      const format = createFormat("en", units);
      console.log(`\n# ${name}, ${dumbbellModel}, ${units}`);
      for (const [exerciseId, entries] of entriesByExercise) {
        console.log(exerciseId);
        for (const entry of entries) console.log(formatEntry(entry, format));
      }
    }
  }
}
