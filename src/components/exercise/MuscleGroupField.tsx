import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipRow } from "../Chip";
import { Field } from "../Field";
import { MuscleGroupChips } from "./MuscleGroupChips";

interface MuscleGroupFieldProps extends ComponentProps<
  typeof MuscleGroupChips
> {
  error?: string | null;
}

export function MuscleGroupField({
  error,
  ...chips
}: MuscleGroupFieldProps): ReactElement {
  const { t } = useTranslation("library");
  return (
    <Field label={t("muscleGroup")} error={error}>
      <View role="radiogroup" aria-label={t("muscleGroup")}>
        <ChipRow wrap>
          <MuscleGroupChips {...chips} />
        </ChipRow>
      </View>
    </Field>
  );
}
