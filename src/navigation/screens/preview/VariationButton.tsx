import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { Button } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectCanDoExercise } from "../../../store/profile/equipment";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space } from "../../../theme";
import { getVariationOffer } from "../../../training/progression/variations";
import type { PlannedExercise } from "../../../training/types";

interface VariationButtonProps {
  suggestion: PlannedExercise;
  /** The workout's exercises. */
  excludeIds: readonly string[];
  onPick: (variation: Exercise) => void;
}

/** Offers a harder or easier exercise at an end of the dial. */
export function VariationButton({
  suggestion,
  excludeIds,
  onPick,
}: VariationButtonProps): ReactNode {
  const { t } = useTranslation("effort");
  const getExercise = useAppSelector(selectExerciseGetter);
  const canDo = useAppSelector(selectCanDoExercise);
  const offer = getVariationOffer(
    suggestion.reasonCode,
    getExercise(suggestion.exerciseId),
  );
  if (!offer || excludeIds.includes(offer.exerciseId)) return null;
  const variation = getExercise(offer.exerciseId);
  if (!canDo(variation)) return null;
  return (
    <Button
      testID="variation-offer"
      variant="soft"
      size="small"
      icon={ArrowLeftRight}
      label={t(`variation.${offer.direction}`, { name: variation.name })}
      style={styles.button}
      onPress={() => onPick(variation)}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: space.md, marginBottom: space.md },
});
