import { NAMED_MODELS, UNITS } from "../../../src/catalog/types";
import { createFormat, type Format } from "../../../src/i18n/format";
import { formatReason } from "../../../src/i18n/reason";
import { createSetResult } from "../../../src/training/measures";
import { getSessionEffort } from "../../../src/training/progression/exerciseSessions";
import { groupBy } from "../../../src/utils/collections";
import { SIMULATED_LIFTERS, type SimulatedLifter } from "./lifters";
import {
  simulateChallenge,
  type SimulationEntry,
  type SimulationOptions,
} from "./simulateChallenge";

function formatEntry(
  { day, suggestion, session, context }: SimulationEntry,
  format: Format,
): string {
  const { exercise, sessions } = context;
  const plannedSets = suggestion.sets.map((set) =>
    createSetResult(set.target, set.weightKg),
  );
  return [
    `  day ${day}`.padEnd(8),
    `plan ${format.sets(plannedSets, exercise.loadType)}`.padEnd(28),
    `did ${format.sets(session.sets, exercise.loadType)}`.padEnd(27),
    (getSessionEffort(session) ?? "").padEnd(5),
    formatReason(suggestion.reasonCode, sessions[0] ?? null, exercise, format),
  ].join("  ");
}

function printRun(lifter: SimulatedLifter, options: SimulationOptions): void {
  const entriesByExercise = groupBy(
    simulateChallenge(lifter, options),
    (entry) => entry.suggestion.exerciseId,
  );
  const format = createFormat("en", options.units);
  for (const [exerciseId, entries] of entriesByExercise) {
    console.log(exerciseId);
    for (const entry of entries) console.log(formatEntry(entry, format));
  }
}

for (const [name, lifter] of Object.entries(SIMULATED_LIFTERS)) {
  for (const dumbbellModel of NAMED_MODELS) {
    for (const units of UNITS) {
      for (const ratesEffort of [false, true]) {
        const rating = ratesEffort ? "rated" : "unrated";
        console.log(`\n# ${name}, ${dumbbellModel}, ${units}, ${rating}`);
        printRun(lifter, {
          dumbbellModel,
          units,
          ratesEffort,
          hasBench: true,
          seed: 1,
        });
      }
    }
  }
}
