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
import { Button, Chip, ChipRow, Screen } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectTemplates } from "../../../store/setup/selectors";
import { EMPTY_OUTLINE } from "../../../store/workout/outline";
import { space } from "../../../theme";
import { useBeginWorkout } from "../preview/useBeginWorkout";
import { WorkoutCard } from "./WorkoutCard";

export function MuscleGroups({
  route,
}: StaticScreenProps<{ group: MuscleGroup } | undefined>): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const navigation = useNavigation();
  const templates = useAppSelector(selectTemplates);
  const { begin, conflictDialog } = useBeginWorkout();
  const [muscleGroup, setMuscleGroup] = useState(
    route.params?.group ?? "chest",
  );
  return (
    <Screen title={t("title")} contentStyle={styles.content}>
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
      {templates
        .filter((template) => template.muscleGroup === muscleGroup)
        .map((template) => (
          <WorkoutCard
            key={template.id}
            testID="workout-card"
            template={template}
          />
        ))}
      <View style={styles.more}>
        <Button
          variant="outlined"
          size="medium"
          icon={Plus}
          label={t("create")}
          onPress={() =>
            navigation.navigate("TemplateEditor", {
              draft: { name: "", muscleGroup, items: [] },
            })
          }
        />
        <Button
          variant="plain"
          size="medium"
          icon={Play}
          label={t("startEmpty")}
          onPress={() => begin(EMPTY_OUTLINE)}
        />
      </View>
      {conflictDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  more: { gap: space.xs, marginTop: space.xs },
});
