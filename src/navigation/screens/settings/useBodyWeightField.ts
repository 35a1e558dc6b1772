import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextFieldProps } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import {
  BODY_WEIGHT,
  readBodyWeight,
} from "../../../training/profile/bodyWeight";

interface BodyWeightField {
  field: TextFieldProps;
  reading: ReturnType<typeof readBodyWeight>;
  /** Hands on the weight, or shows what is wrong with it. */
  submit: () => void;
}

export function useBodyWeightField(
  savedKg: number | null,
  onSubmit: (bodyWeightKg: number | null) => unknown,
): BodyWeightField {
  const { t } = useTranslation("settings");
  const { units, weightValue } = useFormat();
  const [typed, setTyped] = useState<string | null>(null);
  const [isRefused, setRefused] = useState(false);
  // Untouched, it keeps the saved weight rather than the rounded one that it shows.
  const reading = typed === null ? savedKg : readBodyWeight(typed, units);

  function submit(): void {
    if (reading === "invalid") setRefused(true);
    else onSubmit(reading);
  }

  return {
    reading,
    submit,
    field: {
      label: t("bodyWeight.field", { units }),
      hint: t("bodyWeight.hint"),
      error:
        isRefused && reading === "invalid"
          ? t("outOfRange", { ...BODY_WEIGHT[units], units })
          : null,
      inputMode: "decimal",
      enterKeyHint: "done",
      maxLength: 6,
      selectTextOnFocus: true,
      value: typed ?? (savedKg === null ? "" : weightValue(savedKg)),
      onChangeText: setTyped,
    },
  };
}
