import { useIsFocused } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Deferred, IconButton, Screen } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import {
  selectLiveWorkout,
  selectSetToDo,
} from "../../../store/workout/selectors";
import { space } from "../../../theme";
import { isPlanComplete, lastWorkedItem } from "../../../training/plan";
import type { LiveWorkout, LoggedSet } from "../../../training/types";
import { DoneSets } from "./DoneSets";
import { LastTime } from "./LastTime";
import { LiveSetEditor } from "./LiveSetEditor";
import { NothingLeft } from "./NothingLeft";
import { OverviewSheet } from "./OverviewSheet";
import { PlayerFooter } from "./PlayerFooter";
import { RestView } from "./RestView";
import { SetView } from "./SetView";
import { useOpenSummary } from "./useOpenSummary";
import { VoiceCoachButton } from "./VoiceCoachButton";
import { WorkoutProgress } from "./WorkoutProgress";

/** Opens the Summary once after the final set, so that the user can come back to add a set. */
function useSummaryAfterFinalSet(live: LiveWorkout | null): void {
  const openSummary = useOpenSummary();
  const isFocused = useIsFocused();
  const hasOpened = useRef(false);
  const finishedWorkoutId =
    live && isPlanComplete(live) ? live.workout.id : null;
  useEffect(() => {
    if (finishedWorkoutId === null) hasOpened.current = false;
    else if (isFocused && !hasOpened.current) {
      hasOpened.current = true;
      void openSummary(finishedWorkoutId);
    }
  }, [finishedWorkoutId, isFocused, openSummary]);
}

export function Player(): ReactElement {
  const { t } = useTranslation("player");
  const live = useAppSelector(selectLiveWorkout);
  const set = useAppSelector(selectSetToDo);
  const [showsOverview, setShowsOverview] = useState(false);
  // Held here, so that a rest running out does not close the editor.
  const [edited, setEdited] = useState<LoggedSet | null>(null);
  useSummaryAfterFinalSet(live);
  if (!live) return <Screen back={false} />;

  const isResting = live.plan.restDeadline !== null;
  const worked = lastWorkedItem(live);
  return (
    <Screen
      testID="player"
      back={{ icon: ChevronDown, label: t("minimize") }}
      center={<WorkoutProgress live={live} />}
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
      footer={
        <PlayerFooter
          workoutId={live.workout.id}
          slot={set?.slot}
          isResting={isResting}
          hasSets={live.sets.length > 0}
        />
      }
    >
      {/* The shared key moves DoneSets between a set and a rest instead of remounting it. */}
      {worked && (isResting || !set) && (
        <DoneSets key="doneSets" live={live} item={worked} onEdit={setEdited} />
      )}
      {!set && <NothingLeft hasSets={live.sets.length > 0} />}
      <RestView live={live} next={isResting ? set : null} />
      {set && !isResting && <SetView live={live} set={set} />}
      {set && !isResting && (
        <DoneSets
          key="doneSets"
          live={live}
          item={set.item}
          leading={
            <Deferred enabled={live.sets.length === 0}>
              <LastTime live={live} set={set} />
            </Deferred>
          }
          onEdit={setEdited}
        />
      )}
      {edited && <LiveSetEditor set={edited} onClose={() => setEdited(null)} />}
      {showsOverview && (
        <OverviewSheet live={live} onClose={() => setShowsOverview(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingTop: 0, paddingBottom: 0 },
});
