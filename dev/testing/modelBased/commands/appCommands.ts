import { DUMBBELL_MODELS, UNITS } from "../../../../src/catalog/types";
import {
  leaveProgram,
  restartProgram,
  startProgram,
} from "../../../../src/store/programs/thunks";
import {
  deleteBodyWeight,
  saveBodyWeight,
} from "../../../../src/store/profile/bodyWeight";
import { toLocalDay } from "../../../../src/training/dates";
import { updateProfile } from "../../../../src/store/profile/thunks";
import { applyExpiry } from "../model";
import { selectUnloggedSet } from "../unloggedSet";
import {
  applyLeaveProgram,
  applyStartProgram,
  PROGRAM_IDS,
} from "../programModel";
import { pickRandom } from "./randomValues";
import type { CommandFactory } from "./types";

/** Enrollment, profile and lifecycle commands, which are available at any time. */
export const APP_COMMANDS = {
  startProgram({ random }) {
    const programId = pickRandom(PROGRAM_IDS, random);
    return {
      thunk: startProgram(programId),
      updateModel: (model) => applyStartProgram(model, programId),
    };
  },
  leaveProgram({ random }) {
    const programId = pickRandom(PROGRAM_IDS, random);
    return {
      thunk: leaveProgram(programId),
      updateModel: (model) => applyLeaveProgram(model, programId),
    };
  },
  restartProgram({ random }) {
    const programId = pickRandom(PROGRAM_IDS, random);
    return {
      thunk: restartProgram(programId),
      updateModel(model) {
        applyLeaveProgram(model, programId);
        applyStartProgram(model, programId);
      },
    };
  },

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
  changeBodyWeight({ app, random }) {
    const weightKg = pickRandom([null, 56, 91], random);
    const day = toLocalDay(app.services.now());
    return {
      thunk: weightKg
        ? saveBodyWeight({ day, weightKg })
        : deleteBodyWeight(day),
      updateModel(model) {
        if (weightKg) model.bodyWeightsByDay[day] = weightKg;
        else delete model.bodyWeightsByDay[day];
      },
    };
  },

  suspendAndResume({ app }) {
    const unlogged = app.select(selectUnloggedSet);
    return {
      thunk: () => app.suspendAndResume(0),
      updateModel: (model) => applyExpiry(model, unlogged),
      swallowsErrors: true,
    };
  },
} satisfies Record<string, CommandFactory>;
