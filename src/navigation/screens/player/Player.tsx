import { useNavigation } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, Screen, SwipeDownToDismiss } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectHasActiveWorkout } from "../../../store/workout/selectors";
import { PairQuestionDialog } from "../repairs/PairQuestionDialog";
import { useFollowAlongClock, usePauseFollowAlong } from "./followAlong/hooks";
import { OverviewSheet } from "./OverviewSheet";
import { PlayerBody } from "./PlayerBody";
import { PlayerFooter } from "./PlayerFooter";
import { useReportFocus } from "./useReportFocus";
import { useSummaryAfterFinalSet } from "./useSummaryAfterFinalSet";
import { VoiceCoachButton } from "./VoiceCoachButton";
import { WorkoutProgress } from "./WorkoutProgress";

/** Each part subscribes to the workout itself, so a set does not re-render this frame. */
export function Player(): ReactElement {
  const { t } = useTranslation("player");
  const navigation = useNavigation();
  const hasActiveWorkout = useAppSelector(selectHasActiveWorkout);
  const [showsOverview, setShowsOverview] = useState(false);
  useReportFocus();
  useFollowAlongClock();
  usePauseFollowAlong(showsOverview);
  useSummaryAfterFinalSet();
  if (!hasActiveWorkout) return <Screen back={false} />;

  return (
    <SwipeDownToDismiss onDismiss={() => navigation.goBack()}>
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
        footer={<PlayerFooter onOptions={() => setShowsOverview(true)} />}
      >
        <PlayerBody />
        {showsOverview && (
          <OverviewSheet onClose={() => setShowsOverview(false)} />
        )}
        <PairQuestionDialog />
      </Screen>
    </SwipeDownToDismiss>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
});
