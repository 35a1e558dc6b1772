import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { useAppSelector } from "../../../store/hooks";
import {
  selectEnrollment,
  selectExerciseOf,
  selectTemplates,
} from "../../../store/setup/selectors";
import {
  LIMITED_FONT_SCALE,
  MINIMAL_FONT_SCALE,
  radius,
  space,
} from "../../../theme";
import { CHALLENGE_LENGTH, daysDone } from "../../../training/challenge";
import { ChallengeDial } from "../challenge/ChallengeDial";

const PICTURE_SIZE = 68;
const PICTURED_EXERCISE = "biceps-curl";

interface TileProps {
  title: string;
  detail: string;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ title, detail, onPress, children }: TileProps): ReactElement {
  return (
    <Card
      aria-label={title}
      accessibilityHint={detail}
      style={styles.tile}
      onPress={onPress}
    >
      {children}
      <Text
        variant="label"
        maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {detail}
      </Text>
    </Card>
  );
}

export function Tiles(): ReactElement {
  const { t } = useTranslation(["common", "workouts", "challenge"]);
  const navigation = useNavigation();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const templates = useAppSelector(selectTemplates);
  const enrollment = useAppSelector(selectEnrollment);
  const done = daysDone(enrollment);
  const isActive = enrollment?.status === "active";
  const hasBegun = isActive || done > 0;
  return (
    <View style={styles.tiles}>
      <Tile
        title={t("workouts:title")}
        detail={t("workoutCount", { count: templates.length })}
        onPress={() => navigation.navigate("MuscleGroups")}
      >
        <ExerciseThumbnail
          exercise={exerciseOf(PICTURED_EXERCISE)}
          size={PICTURE_SIZE}
        />
      </Tile>
      <Tile
        title={t("challenge:title")}
        detail={
          hasBegun
            ? t("challenge:daysDone", { done, total: CHALLENGE_LENGTH })
            : t("workoutCount", { count: CHALLENGE_LENGTH })
        }
        onPress={() => navigation.navigate("Challenge")}
      >
        <ChallengeDial size={PICTURE_SIZE} daysDone={done} isActive>
          {hasBegun ? (
            <Text variant="heading" maxFontSizeMultiplier={1}>
              {done}
            </Text>
          ) : (
            <Icon icon={Flag} bold />
          )}
        </ChallengeDial>
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: space.md },
  tile: {
    flex: 1,
    gap: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.listCard,
  },
  title: { flexGrow: 1, marginTop: space.sm },
});
