import { useTranslation } from "react-i18next";
import type { DumbbellModel, Units } from "../../../catalog/types";
import { useConfirm } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectModelSteps } from "../../../store/profile/selectors";
import { saveCustomDial } from "../../../store/profile/thunks";
import { isCatalogDial } from "../../../training/equipment/customDial";
import { useDialFormat } from "./useDialFormat";

/** The returned function asks before it overwrites steps that the user entered, and resolves to whether it saved. */
export function useReplaceDial(
  model: DumbbellModel,
  units: Units,
): (steps: number[]) => Promise<boolean> {
  const { t } = useTranslation("dials");
  const confirm = useConfirm();
  const write = useWrite();
  const { summarizeSteps } = useDialFormat(units);
  const savedSteps = useAppSelector((state) =>
    selectModelSteps(state, model, units),
  );

  return async (steps) => {
    const isConfirmed =
      isCatalogDial(savedSteps, model, units) ||
      (await confirm({
        title: t("replace.title"),
        message: t("replace.message", { steps: summarizeSteps(savedSteps) }),
        confirmLabel: t("replace.action"),
        destructive: true,
      }));
    return isConfirmed && write(saveCustomDial(model, units, steps));
  };
}
