import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipRow } from "../Chip";
import { Text } from "../Text";
import { MuscleGroupChips } from "./MuscleGroupChips";

interface MuscleGroupFieldProps extends ComponentProps<
  typeof MuscleGroupChips
> {
  error?: string | null;
}

export function MuscleGroupField({
  error,
  ...props
}: MuscleGroupFieldProps): ReactElement {
  const { t } = useTranslation("library");
  return (
    <View role="radiogroup" aria-label={t("muscleGroup")}>
      <Text variant="captionStrong" tone="muted">
        {t("muscleGroup")}
      </Text>
      <ChipRow wrap>
        <MuscleGroupChips {...props} />
      </ChipRow>
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
