import { useNavigation } from "@react-navigation/native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Card,
  EmptyState,
  IconButton,
  Row,
  Screen,
  Text,
} from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectAvoidedExerciseIds } from "../../../store/profile/avoidedExercises";
import {
  selectExerciseGetter,
  selectSavedSwaps,
} from "../../../store/profile/selectors";
import { undoSwap } from "../../../store/profile/thunks";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { AvoidedNotice } from "../effort/AvoidedNotice";

export function SavedSwapsRow(): ReactElement {
  const { t } = useTranslation("workouts");
  const navigation = useNavigation();
  const count =
    Object.keys(useAppSelector(selectSavedSwaps)).length +
    useAppSelector(selectAvoidedExerciseIds).length;
  return (
    <Row
      icon={ArrowLeftRight}
      label={t("swaps.title")}
      value={count > 0 ? String(count) : undefined}
      onPress={() => navigation.navigate("SavedSwaps")}
    />
  );
}

export function SavedSwaps(): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const write = useWrite();
  const getExercise = useAppSelector(selectExerciseGetter);
  const swaps = Object.entries(useAppSelector(selectSavedSwaps));
  const avoidedIds = useAppSelector(selectAvoidedExerciseIds);
  return (
    <Screen title={t("swaps.title")} contentStyle={styles.content}>
      {avoidedIds.map((id) => (
        <AvoidedNotice key={id} exerciseId={id} title={getExercise(id).name} />
      ))}
      {swaps.length + avoidedIds.length === 0 && (
        <EmptyState
          icon={ArrowLeftRight}
          title={t("swaps.emptyTitle")}
          message={t("swaps.emptyMessage")}
        />
      )}
      {swaps.map(([exerciseId, replacementId]) => (
        <Card key={exerciseId} style={styles.swap}>
          <ExerciseThumbnail exercise={getExercise(replacementId)} size={52} />
          <View style={styles.words}>
            <Text
              variant="labelSmall"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {getExercise(replacementId).name}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t("swaps.insteadOf", { name: getExercise(exerciseId).name })}
            </Text>
          </View>
          <IconButton
            icon={Undo2}
            variant="soft"
            label={t("common:undo")}
            onPress={() => void write(undoSwap(exerciseId))}
          />
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  swap: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  words: { flex: 1 },
});
