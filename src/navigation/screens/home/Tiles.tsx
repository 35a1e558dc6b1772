import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CHALLENGE } from "../../../catalog/programs";
import { Card, Icon, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectEnrollment } from "../../../store/programs/selectors";
import {
  selectExerciseGetter,
  selectTemplates,
} from "../../../store/profile/selectors";
import {
  LIMITED_FONT_SCALE,
  MINIMAL_FONT_SCALE,
  radius,
  space,
} from "../../../theme";
import { ProgramDial } from "../programs/ProgramDial";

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
  const { t } = useTranslation(["common", "workouts", "programs"]);
  const navigation = useNavigation();
  const getExercise = useAppSelector(selectExerciseGetter);
  const templates = useAppSelector(selectTemplates);
  const { language } = useFormat();
  const enrollment = useAppSelector((state) =>
    selectEnrollment(state, CHALLENGE.id),
  );
  const done = enrollment?.doneDays.length;
  const dayCount = CHALLENGE.days.length;
  return (
    <View style={styles.tiles}>
      <Tile
        title={t("workouts:title")}
        detail={t("workoutCount", { count: templates.length })}
        onPress={() => navigation.navigate("MuscleGroups")}
      >
        <ExerciseThumbnail
          exercise={getExercise(PICTURED_EXERCISE)}
          size={PICTURE_SIZE}
        />
      </Tile>
      <Tile
        title={CHALLENGE.name[language]}
        detail={
          enrollment
            ? t("programs:daysDone", { done, total: dayCount })
            : t("workoutCount", { count: dayCount })
        }
        onPress={() =>
          navigation.navigate("Program", { programId: CHALLENGE.id })
        }
      >
        <ProgramDial
          size={PICTURE_SIZE}
          dayCount={dayCount}
          enrollment={enrollment}
        >
          {done ? (
            <Text variant="heading" maxFontSizeMultiplier={1}>
              {done}
            </Text>
          ) : (
            <Icon icon={Flag} bold />
          )}
        </ProgramDial>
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
