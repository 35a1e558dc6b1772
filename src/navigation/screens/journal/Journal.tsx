import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import Trophy from "lucide-react-native/icons/trophy";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  Group,
  IconButton,
  Screen,
  SegmentedControl,
} from "../../../components";
import { useJournalDateRangeQuery } from "../../../store/history/reads";
import { Progress } from "../progress/Progress";
import { ReadFailure } from "../progress/ReadFailure";
import { ImportRow } from "../transfer/ImportRow";
import { WorkoutList } from "./WorkoutList";

const VIEWS = ["workouts", "progress"] as const;

export function Journal(): ReactElement {
  const { t } = useTranslation(["journal", "records", "summary", "shell"]);
  const navigation = useNavigation();
  const read = useJournalDateRangeQuery();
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
    <SegmentedControl
      label={t("view.label")}
      options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );
  return (
    <Screen
      testID="journal"
      scroll={false}
      padded={false}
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
    >
      {view === "workouts" ? (
        <WorkoutList header={header} latestDay={trained.to} />
      ) : (
        <Progress header={header} trained={trained} />
      )}
    </Screen>
  );
}
