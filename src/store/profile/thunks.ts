import { getStandardSteps } from "../../catalog/dials";
import type { DumbbellModel, Units } from "../../catalog/types";
import { writeBodyWeight } from "../../db/history/bodyWeights";
import { readCurrentEnrollments } from "../../db/programs/enrollments";
import { readRotations } from "../../db/programs/rotations";
import {
  readExerciseNotes,
  writeExerciseNote,
} from "../../db/profile/exerciseNotes";
import { readAvoidedExerciseIds } from "../../db/profile/avoidedExercises";
import { readCustomExercises } from "../../db/profile/customExercises";
import { readPairedDevice } from "../../db/profile/pairedDevice";
import {
  readCustomDials,
  readProfile,
  writeCustomDial,
  writeProfile,
} from "../../db/profile/profile";
import { readSchedule } from "../../db/profile/schedule";
import type { Sql } from "../../db/sql";
import {
  deleteSavedSwap,
  readSavedSwaps,
  writeSavedSwap,
} from "../../db/templates/savedSwaps";
import {
  deleteTemplateRow,
  readTemplates,
  writeTemplate,
  writeTemplateOrder,
} from "../../db/templates/templates";
import { toLocalDay } from "../../training/dates";
import { areSameSteps } from "../../training/equipment/customDial";
import type { Profile, StoredTemplate } from "../../training/types";
import type { AppThunk } from "../types";
import { DEFAULT_PROFILE } from "./selectors";
import { setupChanged, type Setup } from "./slice";

export type ProfileAnswers = Partial<Omit<Profile, "id">>;

const READERS: { [Part in keyof Setup]: (sql: Sql) => Promise<Setup[Part]> } = {
  profile: readProfile,
  customDials: readCustomDials,
  pairedDevice: readPairedDevice,
  customExercises: readCustomExercises,
  exerciseNotes: readExerciseNotes,
  savedSwaps: readSavedSwaps,
  avoidedExerciseIds: readAvoidedExerciseIds,
  templates: readTemplates,
  enrollments: readCurrentEnrollments,
  rotations: readRotations,
  schedule: readSchedule,
};

export async function readSetup(
  sql: Sql,
  parts: readonly (keyof Setup)[],
): Promise<Partial<Setup>> {
  const entries = await Promise.all(
    parts.map(async (part) => [part, await READERS[part](sql)] as const),
  );
  return Object.fromEntries(entries);
}

export function loadSetup(): AppThunk {
  return async (dispatch, _getState, { db }) => {
    const parts = Object.keys(READERS) as (keyof Setup)[];
    dispatch(setupChanged(await db.read((sql) => readSetup(sql, parts))));
  };
}

/** Writes, and shows the part as the database then holds it. */
export function changeSetup(
  part: keyof Setup,
  write: (sql: Sql) => Promise<void>,
): AppThunk {
  return async (dispatch, _getState, { db }) => {
    const changed = await db.write(async (sql) => {
      await write(sql);
      return readSetup(sql, [part]);
    });
    dispatch(setupChanged(changed));
  };
}

export function completeOnboarding(answers: ProfileAnswers): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      changeSetup("profile", async (sql) => {
        const id = (await readProfile(sql))?.id ?? services.newId();
        const units = services.device.units;
        await writeProfile(sql, { ...DEFAULT_PROFILE, units, ...answers, id });
        if (answers.bodyWeightKg) {
          const day = toLocalDay(services.now());
          await writeBodyWeight(sql, { day, weightKg: answers.bodyWeightKg });
        }
      }),
    );
}

export function updateProfile(
  patch: Omit<ProfileAnswers, "bodyWeightKg">,
): AppThunk {
  return changeSetup("profile", async (sql) => {
    const profile = await readProfile(sql);
    if (profile) await writeProfile(sql, { ...profile, ...patch });
  });
}

/** A named model's standard steps are not stored. */
export function saveCustomDial(
  model: DumbbellModel,
  units: Units,
  steps: number[],
): AppThunk {
  const isStandard =
    model !== "other" && areSameSteps(steps, getStandardSteps(model, units));
  return changeSetup("customDials", (sql) =>
    writeCustomDial(sql, { model, units, steps: isStandard ? [] : steps }),
  );
}

export function saveExerciseNote(exerciseId: string, note: string): AppThunk {
  return changeSetup("exerciseNotes", (sql) =>
    writeExerciseNote(sql, exerciseId, note.trim()),
  );
}

export function keepSwap(exerciseId: string, replacementId: string): AppThunk {
  return changeSetup("savedSwaps", (sql) =>
    writeSavedSwap(sql, exerciseId, replacementId),
  );
}

export function undoSwap(exerciseId: string): AppThunk {
  return changeSetup("savedSwaps", (sql) => deleteSavedSwap(sql, exerciseId));
}

export function saveTemplate(template: StoredTemplate): AppThunk {
  return changeSetup("templates", (sql) => writeTemplate(sql, template));
}

export function deleteTemplate(id: string): AppThunk {
  return changeSetup("templates", (sql) => deleteTemplateRow(sql, id));
}

export function reorderTemplates(ids: readonly string[]): AppThunk {
  return changeSetup("templates", (sql) => writeTemplateOrder(sql, ids));
}
