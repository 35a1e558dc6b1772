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
import {
  selectExerciseOf,
  selectStandingSwaps,
} from "../../../store/setup/selectors";
import { undoSwap } from "../../../store/setup/thunks";
import { LIMITED_FONT_SCALE, space } from "../../../theme";

export function StandingSwapsRow(): ReactElement {
  const { t } = useTranslation("workouts");
  const navigation = useNavigation();
  const count = Object.keys(useAppSelector(selectStandingSwaps)).length;
  return (
    <Row
      icon={ArrowLeftRight}
      label={t("swaps.title")}
      value={count > 0 ? String(count) : undefined}
      onPress={() => navigation.navigate("StandingSwaps")}
    />
  );
}

export function StandingSwaps(): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const write = useWrite();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const swaps = Object.entries(useAppSelector(selectStandingSwaps));
  return (
    <Screen title={t("swaps.title")} contentStyle={styles.content}>
      {swaps.length === 0 && (
        <EmptyState
          icon={ArrowLeftRight}
          title={t("swaps.emptyTitle")}
          message={t("swaps.emptyMessage")}
        />
      )}
      {swaps.map(([exerciseId, replacementId]) => (
        <Card key={exerciseId} style={styles.swap}>
          <ExerciseThumbnail exercise={exerciseOf(replacementId)} size={52} />
          <View style={styles.words}>
            <Text
              variant="labelSmall"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {exerciseOf(replacementId).name}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t("swaps.insteadOf", { name: exerciseOf(exerciseId).name })}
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
