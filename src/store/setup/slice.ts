import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Language } from "../../catalog/types";
import type { MaxWeight } from "../../db/ownMaxWeights";
import type { PairedDevice } from "../../db/pairedDevice";
import type { OwnDial } from "../../db/profile";
import type { StandingSwaps } from "../../training/templates";
import type {
  Enrollment,
  OwnExercise,
  Profile,
  Template,
} from "../../training/types";

/** What the user has set up. It is small and does not grow with history, so it is held whole. */
export interface Setup {
  profile: Profile | null;
  ownDials: OwnDial[];
  pairedDevice: PairedDevice | null;
  ownExercises: OwnExercise[];
  ownMaxWeights: MaxWeight[];
  exerciseNotes: Record<string, string>;
  standingSwaps: StandingSwaps;
  templates: Template[];
  /** The latest enrollment, in whatever status. */
  enrollment: Enrollment | null;
}

interface SetupState extends Setup {
  deviceLanguage: Language;
}

const initialState: SetupState = {
  deviceLanguage: "en",
  profile: null,
  ownDials: [],
  pairedDevice: null,
  ownExercises: [],
  ownMaxWeights: [],
  exerciseNotes: {},
  standingSwaps: {},
  templates: [],
  enrollment: null,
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
