import { useIsFocused } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, Screen } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import {
  selectHasLiveWorkout,
  selectLiveWorkout,
} from "../../../store/workout/selectors";
import { isPlanComplete } from "../../../training/plan";
import { OverviewSheet } from "./OverviewSheet";
import { PlayerBody } from "./PlayerBody";
import { PlayerFooter } from "./PlayerFooter";
import { useOpenSummary } from "./useOpenSummary";
import { VoiceCoachButton } from "./VoiceCoachButton";
import { WorkoutProgress } from "./WorkoutProgress";

/** Opens the Summary once after the final set, so that the user can come back to add a set. */
function useSummaryAfterFinalSet(): void {
  const openSummary = useOpenSummary();
  const isFocused = useIsFocused();
  const hasOpened = useRef(false);
  const finishedWorkoutId = useAppSelector((state) => {
    const live = selectLiveWorkout(state);
    return live && isPlanComplete(live) ? live.workout.id : null;
  });
  useEffect(() => {
    if (finishedWorkoutId === null) hasOpened.current = false;
    else if (isFocused && !hasOpened.current) {
      hasOpened.current = true;
      void openSummary(finishedWorkoutId);
    }
  }, [finishedWorkoutId, isFocused, openSummary]);
}

/** Each part subscribes to the workout itself, so a set does not re-render this frame. */
export function Player(): ReactElement {
  const { t } = useTranslation("player");
  const hasLiveWorkout = useAppSelector(selectHasLiveWorkout);
  const [showsOverview, setShowsOverview] = useState(false);
  useSummaryAfterFinalSet();
  if (!hasLiveWorkout) return <Screen back={false} />;

  return (
    <Screen
      testID="player"
      back={{ icon: ChevronDown, label: t("minimize") }}
      center={<WorkoutProgress />}
      actions={
        <>
          <VoiceCoachButton />
          <IconButton
            icon={ListOrdered}
            label={t("overview")}
            onPress={() => setShowsOverview(true)}
          />
        </>
      }
      contentStyle={styles.content}
      footer={<PlayerFooter />}
    >
      <PlayerBody />
      {showsOverview && (
        <OverviewSheet onClose={() => setShowsOverview(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
});
