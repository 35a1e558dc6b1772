import type { StaticScreenProps } from "@react-navigation/native";
import Play from "lucide-react-native/icons/play";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MUSCLE_GROUPS, type MuscleGroup } from "../../../catalog/types";
import { Button, Chip, ChipRow, ListScreen } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectTemplates } from "../../../store/profile/selectors";
import { EMPTY_WORKOUT_DRAFT } from "../../../store/templates/workoutDraft";
import { space } from "../../../theme";
import { useBeginWorkout } from "../preview/useBeginWorkout";
import { WorkoutCard } from "./WorkoutCard";

export function MuscleGroups({
  route,
}: StaticScreenProps<{ group: MuscleGroup } | undefined>): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const templates = useAppSelector(selectTemplates);
  const { begin, conflictDialog } = useBeginWorkout();
  const [muscleGroup, setMuscleGroup] = useState(
    route.params?.group ?? "chest",
  );
  return (
    <>
      <ListScreen
        title={t("title")}
        header={
          <ChipRow wrap>
            {MUSCLE_GROUPS.map((group) => (
              <Chip
                key={group}
                label={t(`common:muscleGroup.${group}`)}
                selected={group === muscleGroup}
                onPress={() => setMuscleGroup(group)}
              />
            ))}
          </ChipRow>
        }
        data={templates.filter(
          (template) => template.muscleGroup === muscleGroup,
        )}
        renderItem={({ item }) => (
          <WorkoutCard testID="workout-card" template={item} />
        )}
        ListFooterComponent={
          <Button
            variant="outlined"
            size="medium"
            icon={Play}
            label={t("startEmpty")}
            onPress={() => begin(EMPTY_WORKOUT_DRAFT)}
            style={styles.startEmpty}
          />
        }
      />
      {conflictDialog}
    </>
  );
}

const styles = StyleSheet.create({
  startEmpty: { marginTop: space.xs },
});
