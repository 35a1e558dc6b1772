import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, NumberBadge, Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { selectDayItems } from "../../../store/programs/days";
import {
  selectDayState,
  selectDayTitle,
} from "../../../store/programs/selectors";
import { useAppSelector } from "../../../store/hooks";
import { space } from "../../../theme";
import type { DayReference } from "../../../training/programs/types";
import type { Workout } from "../../../training/types";
import { preventLineBreaks } from "../../../utils/text";
import { useTemplateSummary } from "../customWorkouts/useTemplateSummary";

const MARKS = {
  locked: { icon: Lock, tone: "faint", size: 18 },
  available: { icon: CirclePlay, tone: "ink", size: 26 },
  done: { icon: CircleCheck, tone: "live", size: 22 },
} as const;

interface ProgramDayRowProps extends DayReference {
  /** The workout that completed the day. */
  workout: Workout | undefined;
}

export function ProgramDayRow({
  programId,
  day,
  workout,
}: ProgramDayRowProps): ReactElement {
  const { t } = useTranslation(["common", "programs"]);
  const navigation = useNavigation();
  const format = useFormat();
  const getWorkoutName = useWorkoutName();
  const reference = { programId, day };
  const state = useAppSelector((root) => selectDayState(root, reference));
  const dayTitle = useAppSelector((root) => selectDayTitle(root, reference));
  const summary = useTemplateSummary(
    useAppSelector((root) => selectDayItems(root, reference)),
  );
  const title = workout ? getWorkoutName(workout) : dayTitle;
  const details = workout
    ? [
        format.day(workout.localDay, "short"),
        t("setCount", { count: workout.setCount }),
        format.volume(workout.volumeKg),
      ].map(preventLineBreaks)
    : [summary];
  return (
    <Touchable
      testID={`${programId}-day-${day}`}
      aria-label={[
        t("programs:day", { day }),
        title,
        ...details,
        t(`programs:state.${state}`),
      ].join(", ")}
      style={styles.row}
      onPress={() =>
        navigation.navigate("Preview", {
          source: { kind: "program", ...reference },
        })
      }
    >
      <NumberBadge value={day} inverted={state === "available"} />
      <View style={styles.words}>
        <Text
          variant={state === "available" ? "label" : "row"}
          tone={state === "locked" ? "muted" : "ink"}
        >
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {details.join(" · ")}
        </Text>
      </View>
      <View style={styles.mark}>
        <Icon {...MARKS[state]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  mark: { width: 26, alignItems: "center" },
});
