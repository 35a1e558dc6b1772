import { StackActions, useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ExerciseMetadata } from "../../../catalog/types";
import { Card, Divider, Icon, Text, Touchable } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { Section } from "../progress/Section";

export function ExerciseVariations({
  exercise: { easierId, harderId },
}: {
  exercise: ExerciseMetadata;
}): ReactNode {
  const { t } = useTranslation("library");
  if (!easierId && !harderId) return null;
  return (
    <Section title={t("variations.title")}>
      <Card padded={false}>
        {easierId && (
          <VariationRow label={t("variations.easier")} exerciseId={easierId} />
        )}
        {easierId && harderId && <Divider />}
        {harderId && (
          <VariationRow label={t("variations.harder")} exerciseId={harderId} />
        )}
      </Card>
    </Section>
  );
}

interface VariationRowProps {
  label: string;
  exerciseId: string;
}

function VariationRow({ label, exerciseId }: VariationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exercise = useAppSelector(selectExerciseGetter)(exerciseId);
  const equipmentLabels = exercise.equipment.map((item) =>
    t(`equipment.${item}`),
  );
  return (
    <Touchable
      // `navigate` would replace this page's params, and Back would skip it.
      onPress={() =>
        navigation.dispatch(StackActions.push("ExerciseDetail", { exerciseId }))
      }
      style={styles.row}
    >
      <ExerciseThumbnail exercise={exercise} size={56} />
      <View style={styles.labels}>
        <Text variant="caption" tone="muted">
          {[label, ...equipmentLabels].join(" · ")}
        </Text>
        <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {exercise.name}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="faint" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  labels: { flex: 1, gap: space.xxs },
});
