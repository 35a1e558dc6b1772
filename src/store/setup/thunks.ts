import type { DumbbellModel, Units } from "../../catalog/types";
import { readLatestEnrollment } from "../../db/enrollments";
import { readExerciseNotes, writeExerciseNote } from "../../db/exerciseNotes";
import { readOwnExercises } from "../../db/ownExercises";
import { readOwnMaxWeights } from "../../db/ownMaxWeights";
import { readPairedDevice } from "../../db/pairedDevice";
import {
  readOwnDials,
  readProfile,
  writeOwnDial,
  writeProfile,
} from "../../db/profile";
import type { Sql } from "../../db/sql";
import {
  deleteStandingSwap,
  readStandingSwaps,
  writeStandingSwap,
} from "../../db/standingSwaps";
import {
  deleteTemplateRow,
  readTemplates,
  writeTemplate,
  writeTemplateOrder,
} from "../../db/templates";
import type { Profile, Template } from "../../training/types";
import type { AppThunk } from "../types";
import { DEFAULT_PROFILE } from "./selectors";
import { setupChanged, type Setup } from "./slice";

export type ProfileAnswers = Partial<Omit<Profile, "id">>;

const READERS: { [Part in keyof Setup]: (sql: Sql) => Promise<Setup[Part]> } = {
  profile: readProfile,
  ownDials: readOwnDials,
  pairedDevice: readPairedDevice,
  ownExercises: readOwnExercises,
  ownMaxWeights: readOwnMaxWeights,
  exerciseNotes: readExerciseNotes,
  standingSwaps: readStandingSwaps,
  templates: readTemplates,
  enrollment: readLatestEnrollment,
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
      }),
    );
}

export function updateProfile(patch: ProfileAnswers): AppThunk {
  return changeSetup("profile", async (sql) => {
    const profile = await readProfile(sql);
    if (profile) await writeProfile(sql, { ...profile, ...patch });
  });
}

/** Null puts the model's own steps back. */
export function saveOwnDial(
  model: DumbbellModel,
  units: Units,
  steps: number[] | null,
): AppThunk {
  return changeSetup("ownDials", (sql) =>
    writeOwnDial(sql, { model, units, steps: steps ?? [] }),
  );
}

export function saveExerciseNote(exerciseId: string, note: string): AppThunk {
  return changeSetup("exerciseNotes", (sql) =>
    writeExerciseNote(sql, exerciseId, note.trim()),
  );
}

export function keepSwap(exerciseId: string, replacementId: string): AppThunk {
  return changeSetup("standingSwaps", (sql) =>
    writeStandingSwap(sql, exerciseId, replacementId),
  );
}

export function undoSwap(exerciseId: string): AppThunk {
  return changeSetup("standingSwaps", (sql) =>
    deleteStandingSwap(sql, exerciseId),
  );
}

export function saveTemplate(template: Omit<Template, "source">): AppThunk {
  return changeSetup("templates", (sql) => writeTemplate(sql, template));
}

export function deleteTemplate(id: string): AppThunk {
  return changeSetup("templates", (sql) => deleteTemplateRow(sql, id));
}

export function reorderTemplates(ids: readonly string[]): AppThunk {
  return changeSetup("templates", (sql) => writeTemplateOrder(sql, ids));
}
