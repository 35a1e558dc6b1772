import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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
  const { t } = useTranslation(["workouts", "customWorkouts", "common"]);
  const navigation = useNavigation();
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
          <View style={styles.more}>
            <Button
              variant="outlined"
              size="medium"
              icon={Plus}
              label={t("customWorkouts:new")}
              onPress={() =>
                navigation.navigate("TemplateEditor", {
                  draft: { muscleGroup },
                })
              }
            />
            <Button
              variant="plain"
              size="medium"
              icon={Play}
              label={t("startEmpty")}
              onPress={() => begin(EMPTY_WORKOUT_DRAFT)}
            />
          </View>
        }
      />
      {conflictDialog}
    </>
  );
}

const styles = StyleSheet.create({
  more: { gap: space.xs, marginTop: space.xs },
});
