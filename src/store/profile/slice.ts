import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Language } from "../../catalog/types";
import type { PairedDevice } from "../../db/profile/pairedDevice";
import type { CustomDial } from "../../db/profile/profile";
import type { Enrollment, Rotation } from "../../training/programs/types";
import {
  DEFAULT_SCHEDULE,
  type Schedule,
} from "../../training/schedule/schedule";
import type { SavedSwaps } from "../../training/templates/savedSwaps";
import type {
  CustomExercise,
  Profile,
  StoredTemplate,
} from "../../training/types";

/** What the user has set up. It is small and does not grow with history, so it is held whole. */
export interface Setup {
  profile: Profile | null;
  customDials: CustomDial[];
  pairedDevice: PairedDevice | null;
  customExercises: CustomExercise[];
  exerciseNotes: Record<string, string>;
  savedSwaps: SavedSwaps;
  avoidedExerciseIds: string[];
  templates: StoredTemplate[];
  /** Each program's latest enrollment, unless it was abandoned. */
  enrollments: Enrollment[];
  rotations: Rotation[];
  schedule: Schedule;
}

interface SetupState extends Setup {
  deviceLanguage: Language;
}

const initialState: SetupState = {
  deviceLanguage: "en",
  profile: null,
  customDials: [],
  pairedDevice: null,
  customExercises: [],
  exerciseNotes: {},
  savedSwaps: {},
  avoidedExerciseIds: [],
  templates: [],
  enrollments: [],
  rotations: [],
  schedule: DEFAULT_SCHEDULE,
};

export const setupSlice = createSlice({
  name: "setup",
  initialState,
  reducers: {
    setupChanged(state, { payload }: PayloadAction<Partial<SetupState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { setupChanged } = setupSlice.actions;
