import { writeTemplate } from "../../db/templates/templates";
import { getTranslator } from "../../i18n";
import { getUsualDaysPerWeek } from "../../training/routines/findRoutines";
import { selectLanguage } from "../profile/selectors";
import { changeSetup } from "../profile/thunks";
import { saveRotation, startProgram } from "../programs/thunks";
import type { AppThunk } from "../types";
import { getChosenItem, type RoutineOffer } from "./selectors";

interface RoutineChoices {
  /** The exercises that stay as logged, though they have a dumbbell version. */
  keptIds: readonly string[];
  startsRotation: boolean;
}

/** Every id derives from `offers`, so a retry after a failure adds nothing twice. */
export function saveRoutines(
  offers: readonly RoutineOffer[],
  { keptIds, startsRotation }: RoutineChoices,
): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(
      changeSetup("templates", async (sql) => {
        for (const offer of offers) {
          const items = offer.items.map((item) =>
            getChosenItem(offer, item, keptIds),
          );
          await writeTemplate(sql, { ...offer, items, plannedFrom: null });
        }
      }),
    );
    if (!startsRotation) return;

    const templateIds = offers.map(({ id }) => id);
    const id = `rotation-${templateIds[0]}`;
    const name = getTranslator(
      selectLanguage(getState()),
      "programList",
    )("defaultName");
    const daysPerWeek = getUsualDaysPerWeek(offers);
    await dispatch(saveRotation({ id, name, templateIds, daysPerWeek }));
    await dispatch(startProgram(id));
  };
}
