import { useTranslation } from "react-i18next";
import type { Units } from "../../../catalog/types";
import { useFormat } from "../../../hooks/useFormat";
import { getStepRuns } from "../../../training/equipment/customDial";

/** With more runs than this, a plain list of the numbers is easier to check against a dial. */
const MAX_RUN_COUNT = 3;

interface DialFormat {
  formatStep: (step: number) => string;
  listSteps: (steps: readonly number[]) => string;
  summarizeSteps: (steps: readonly number[]) => string;
}

export function useDialFormat(units: Units): DialFormat {
  const { t } = useTranslation("settings");
  const format = useFormat();

  function listSteps(steps: readonly number[]): string {
    const numbers = steps.map((step) => format.number(step, 2));
    return `${numbers.join("\u00a0· ")}\u00a0${units}`;
  }

  function formatStep(step: number): string {
    return listSteps([step]);
  }

  function summarizeSteps(steps: readonly number[]): string {
    const runs = getStepRuns(steps);
    if (runs.length > MAX_RUN_COUNT) return listSteps(steps);
    return runs
      .map(({ from, to, by }) =>
        from === to
          ? formatStep(from)
          : t("model.run", {
              from: format.number(from, 2),
              to: formatStep(to),
              by: formatStep(by),
            }),
      )
      .join("; ");
  }

  return { formatStep, listSteps, summarizeSteps };
}
