import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import Trophy from "lucide-react-native/icons/trophy";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Deferred,
  EmptyState,
  Group,
  IconButton,
  Screen,
  ScreenTitle,
  SegmentedControl,
} from "../../../components";
import { useJournalSpanQuery } from "../../../store/progress/reads";
import { space } from "../../../theme";
import { Progress } from "../progress/Progress";
import { ProgressPrefetch } from "../progress/ProgressPrefetch";
import { ReadFailure } from "../progress/ReadFailure";
import { ImportRow } from "../transfer/ImportRow";
import { WorkoutList } from "./WorkoutList";

const VIEWS = ["workouts", "progress"] as const;

export function Journal(): ReactElement {
  const { t } = useTranslation(["journal", "records", "summary", "shell"]);
  const navigation = useNavigation();
  const read = useJournalSpanQuery();
  const [view, setView] = useState<(typeof VIEWS)[number]>("workouts");
  const trained = read.data;

  const title = t("shell:tabs.Journal");
  const logButton = (
    <IconButton
      icon={Plus}
      label={t("past.title")}
      onPress={() => navigation.navigate("LogWorkout", {})}
    />
  );

  if (!trained) {
    return (
      <Screen testID="journal" title={title} actions={logButton}>
        <ReadFailure of={read} />
        {trained === null && (
          <>
            <EmptyState
              icon={CalendarDays}
              title={t("summary:noWorkouts")}
              message={t("emptyHint")}
              action={{
                label: t("chooseWorkout"),
                onPress: () => navigation.navigate("MuscleGroups"),
              }}
            />
            <Group>
              <ImportRow />
            </Group>
          </>
        )}
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <ScreenTitle
        title={title}
        actions={
          <>
            <IconButton
              icon={Trophy}
              label={t("records:title")}
              onPress={() => navigation.navigate("Records")}
            />
            {logButton}
          </>
        }
      />
      <SegmentedControl
        label={t("view.label")}
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </View>
  );
  return (
    <Screen
      testID="journal"
      scroll={false}
      padded={false}
      contentStyle={styles.screen}
    >
      {view === "workouts" ? (
        <WorkoutList header={header} latestDay={trained.to} />
      ) : (
        <Progress header={header} trained={trained} />
      )}
      <Deferred>
        <ProgressPrefetch trained={trained} />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { paddingTop: 0 },
  header: { gap: space.md, paddingTop: space.lg },
});
