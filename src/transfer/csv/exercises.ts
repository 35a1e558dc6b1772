import { LOAD_TYPES } from "../../catalog/types";
import { memoize } from "../../utils/memoize";
import { fold, toNameKey, normalizeName } from "../../utils/text";
import { TransferError } from "../errors";
import { readNumber } from "./numbers";
import type { Row } from "./table";
import type { FileExercise } from "./types";

function readStatedTraits(row: Row): FileExercise["statedTraits"] {
  const loadType = LOAD_TYPES.find(
    (type) => type === fold(row.text("loadType")),
  );
  if (!loadType) return null;
  const dumbbellCount = readNumber(row.text("dumbbells")) === 1 ? 1 : 2;
  return {
    loadType,
    dumbbells: loadType === "dumbbell" ? dumbbellCount : 0,
    perSide: readNumber(row.text("perSide")) === 1,
  };
}

/** Writes an equipment column as other trackers do: "Lateral Raise (Machine)". */
function appendEquipment(name: string, equipment: string): string {
  const word = equipment.toLowerCase();
  return !name || !word || word === "none" || name.toLowerCase().includes(word)
    ? name
    : `${name} (${equipment})`;
}

/** The reader returns one object for all rows of an exercise. */
export function createExerciseReader(): (row: Row) => FileExercise {
  const exercises = new Map<string, FileExercise>();
  const getNameKey = memoize(toNameKey);
  return (row) => {
    const equipment = row.text("equipment");
    const name = getNameKey(appendEquipment(row.text("exercise"), equipment));
    if (!name) throw new TransferError({ code: "unnamedSet", row: row.number });
    const id = row.readId("exerciseId");
    const key = id ? `${id} ${name}` : name;
    let exercise = exercises.get(key);
    if (!exercise) {
      exercise = {
        key,
        id,
        name: normalizeName(
          appendEquipment(row.readFreeText("exercise"), equipment),
        ),
        category: row.text("category"),
        statedTraits: readStatedTraits(row),
      };
      exercises.set(key, exercise);
    }
    return exercise;
  };
}
