import { DUMBBELL_MODELS, UNITS } from "../../../../src/catalog/types";
import {
  leaveChallenge,
  restartChallenge,
  resumeChallenge,
  startChallenge,
} from "../../../../src/store/challenge/thunks";
import { updateProfile } from "../../../../src/store/setup/thunks";
import {
  applyExpiry,
  applyLeaveChallenge,
  applyResumeChallenge,
  applyStartChallenge,
} from "../model";
import { pickRandom } from "./randomValues";
import type { CommandFactory } from "./types";

/** Enrollment, profile and lifecycle commands, which are available at any time. */
export const APP_COMMANDS = {
  startChallenge: () => ({
    thunk: startChallenge(),
    updateModel: applyStartChallenge,
  }),
  resumeChallenge: () => ({
    thunk: resumeChallenge(),
    updateModel: applyResumeChallenge,
  }),
  leaveChallenge: () => ({
    thunk: leaveChallenge(),
    updateModel: applyLeaveChallenge,
  }),
  restartChallenge: () => ({
    thunk: restartChallenge(),
    updateModel(model) {
      applyLeaveChallenge(model);
      applyStartChallenge(model);
    },
  }),

  changeUnits: ({ random }) => ({
    thunk: updateProfile({ units: pickRandom(UNITS, random) }),
  }),
  changeDumbbellModel: ({ app, random }) => ({
    thunk(dispatch) {
      // Prevents an implicit weight event. `reconnectSensor` models that event.
      app.services.dumbbell.stop();
      const dumbbellModel = pickRandom(DUMBBELL_MODELS, random);
      return dispatch(updateProfile({ dumbbellModel }));
    },
  }),
  changeBodyWeight({ random }) {
    const bodyWeightKg = pickRandom([null, 56, 91], random);
    return {
      thunk: updateProfile({ bodyWeightKg }),
      updateModel(model) {
        model.bodyWeightKg = bodyWeightKg;
      },
    };
  },

  suspendAndResume: ({ app }) => ({
    thunk: () => app.suspendAndResume(0),
    updateModel: applyExpiry,
    swallowsErrors: true,
  }),
} satisfies Record<string, CommandFactory>;
