import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ChartLine from "lucide-react-native/icons/chart-line";
import Pencil from "lucide-react-native/icons/pencil";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from "react-native";
import { Banner, Card, IconButton, Screen } from "../../../components";
import { ExerciseCautions, ExerciseVideo } from "../../../components/exercise";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectCustomExercise } from "../../../store/library/selectors";
import { saveCustomExercise } from "../../../store/library/thunks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space } from "../../../theme";
import { AvoidedNotice } from "../effort/AvoidedNotice";
import { ExerciseProgress } from "../progress/ExerciseProgress";
import { Section } from "../progress/Section";
import { ExerciseRecords } from "../records/ExerciseRecords";
import { RepairRows } from "../repairs/RepairRows";
import { AddToWorkoutButton } from "./AddToWorkoutButton";
import { ExerciseMetadataBadges } from "./ExerciseMetadataBadges";
import { ExerciseNoteRow } from "./ExerciseNoteRow";
import { ExerciseTitle } from "./ExerciseTitle";
import { ExerciseVariations } from "./ExerciseVariations";
import { MusclesWorked } from "./MusclesWorked";
import { RemoveExerciseButton } from "./RemoveExerciseButton";
import { Technique } from "./Technique";

/** Leaves the start of the technique in sight under the video. */
const VIDEO_SHARE_OF_HEIGHT = 0.38;

export function ExerciseDetail({
  route,
}: StaticScreenProps<{ exerciseId: string }>): ReactElement {
  const { exerciseId } = route.params;
  const { t } = useTranslation(["library", "common"]);
  const navigation = useNavigation();
  const write = useWrite();
  const scroller = useRef<ScrollView>(null);
  const progressTop = useRef(0);
  const { height } = useWindowDimensions();
  const exercise = useAppSelector(selectExerciseGetter)(exerciseId);
  const customExercise = useAppSelector((state) =>
    selectCustomExercise(state, exerciseId),
  );

  return (
    <Screen
      testID="exercise-detail"
      barTitle={exercise.name}
      scrollRef={scroller}
      actions={
        <>
          <IconButton
            icon={ChartLine}
            label={t("toProgress")}
            onPress={() =>
              scroller.current?.scrollTo({ y: progressTop.current })
            }
          />
          {customExercise && (
            <IconButton
              icon={Pencil}
              label={t("editor.edit")}
              onPress={() =>
                navigation.navigate("ExerciseEditor", { exerciseId })
              }
            />
          )}
        </>
      }
    >
      <View style={styles.top}>
        <ExerciseTitle exercise={exercise} />
        <AvoidedNotice exerciseId={exerciseId} />
        {customExercise?.archived && (
          <Banner
            icon={Archive}
            message={t("archived.notice")}
            action={{
              label: t("archived.restore"),
              onPress: () =>
                void write(
                  saveCustomExercise({ ...customExercise, archived: false }),
                ),
            }}
          />
        )}
        <Card padded={false}>
          <ExerciseVideo
            exercise={exercise}
            style={{ height: Math.round(height * VIDEO_SHARE_OF_HEIGHT) }}
          />
        </Card>
        {exercise.bundled && <ExerciseMetadataBadges exercise={exercise} />}
        {!customExercise?.archived && (
          <AddToWorkoutButton exercise={exercise} />
        )}
        <ExerciseCautions exercise={exercise} />
      </View>
      {exercise.cues.length > 0 && (
        <Section title={t("technique")}>
          <Technique exercise={exercise} />
        </Section>
      )}
      <ExerciseNoteRow exercise={exercise} />
      <ExerciseVariations exercise={exercise} />
      {exercise.bundled && (
        <Section title={t("muscles.title")}>
          <MusclesWorked exercise={exercise} />
        </Section>
      )}
      <View
        onLayout={({ nativeEvent }) => {
          progressTop.current = nativeEvent.layout.y;
        }}
      >
        <ExerciseProgress exerciseId={exerciseId}>
          <ExerciseRecords exerciseId={exerciseId} />
        </ExerciseProgress>
      </View>
      <RepairRows exercise={exercise} />
      {customExercise && !customExercise.archived && (
        <RemoveExerciseButton exercise={customExercise} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md },
});
