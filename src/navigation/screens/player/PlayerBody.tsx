import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FadeIn, FadeOut } from "../../../components/Fade";
import {
  selectFollowAlongStatus,
  selectIsHandsFree,
} from "../../../store/followAlong/selectors";
import { useAppSelector } from "../../../store/hooks";
import {
  selectActiveWorkout,
  selectCurrentSet,
  selectFreshRecord,
} from "../../../store/workout/selectors";
import { space } from "../../../theme";
import type { LoggedSet } from "../../../training/types";
import { getItem, getLatestPlannedSet } from "../../../training/workout/plan";
import { getLatestRoundSets } from "../../../training/workout/setPosition";
import { getSetsToRate } from "../../../training/workout/setsToRate";
import { useEffortPrompt } from "../effort/useEffortPrompt";
import { ActiveSetEditor } from "./ActiveSetEditor";
import { DoneRound } from "./DoneRound";
import { DoneSets } from "./DoneSets";
import { HandsFreeCount } from "./followAlong/HandsFreeCount";
import { usePauseFollowAlong } from "./followAlong/hooks";
import { PauseOverlay } from "./followAlong/PauseButton";
import { EarlierProvisionalSets } from "./followAlong/ProvisionalSets";
import { Guidance } from "./Guidance";
import { LastTime } from "./LastTime";
import { NothingLeft } from "./NothingLeft";
import { RestView } from "./RestView";
import { SensorStatus } from "./SensorStatus";
import { SetEntry } from "./SetEntry";
import { SetHeading } from "./SetHeading";
import { usePlayerLayout } from "./usePlayerLayout";

export function PlayerBody(): ReactNode {
  const activeWorkout = useAppSelector(selectActiveWorkout);
  const set = useAppSelector(selectCurrentSet);
  const status = useAppSelector(selectFollowAlongStatus);
  const isHandsFree = useAppSelector(selectIsHandsFree);
  // Held here, so that a rest running out does not close the editor.
  const [edited, setEdited] = useState<LoggedSet | null>(null);
  const record = useAppSelector(selectFreshRecord);
  // A record that was set before the Player reopened has had its celebration.
  const [initialRecord] = useState(record);
  const layout = usePlayerLayout();
  const { question, painSheet } = useEffortPrompt(
    activeWorkout ? getSetsToRate(activeWorkout) : [],
  );
  usePauseFollowAlong(edited !== null || painSheet !== null);
  if (!activeWorkout) return null;

  const { plan } = activeWorkout;
  const isBetweenSets = plan.rest !== null || status === "waiting";
  const activeSet = isBetweenSets ? null : set;
  const shownSet = activeSet ?? getLatestPlannedSet(activeWorkout);
  const doneSetsItem = shownSet && getItem(plan, shownSet.itemId);
  // Following along corrects the latest set with − and + instead.
  const roundSets =
    isBetweenSets && status === "off"
      ? getLatestRoundSets(activeWorkout)
      : null;
  return (
    <View style={styles.column}>
      <FadeOut isHidden={!activeSet}>
        {activeSet && (
          <SetHeading
            activeWorkout={activeWorkout}
            set={activeSet}
            canSwap={!isHandsFree}
          />
        )}
      </FadeOut>
      {set && (
        <FadeOut isHidden={isBetweenSets} style={styles.column}>
          <Guidance
            exercise={set.exercise}
            layout={layout}
            isHidden={isBetweenSets}
            isClipOnly={isHandsFree}
          />
        </FadeOut>
      )}
      {isBetweenSets && (
        <FadeIn style={styles.column}>
          <RestView
            activeWorkout={activeWorkout}
            next={set}
            effortQuestion={question}
            record={record}
            celebratesRecord={record !== initialRecord}
          />
        </FadeIn>
      )}
      {!set && !isBetweenSets && (
        <NothingLeft hasSets={activeWorkout.sets.length > 0} />
      )}
      {set && <SensorStatus />}
      <FadeOut isHidden={!activeSet} style={styles.entry}>
        {activeSet &&
          (isHandsFree ? (
            <HandsFreeCount set={activeSet} />
          ) : (
            <SetEntry set={activeSet} />
          ))}
      </FadeOut>
      {status === "waiting" && (
        <EarlierProvisionalSets
          activeWorkout={activeWorkout}
          onEdit={setEdited}
        />
      )}
      {roundSets && <DoneRound sets={roundSets} onEdit={setEdited} />}
      {doneSetsItem && !roundSets && !isHandsFree && (
        <DoneSets
          activeWorkout={activeWorkout}
          item={doneSetsItem}
          leading={
            activeSet && (
              <LastTime activeWorkout={activeWorkout} set={activeSet} />
            )
          }
          correctsLastSet={isBetweenSets && status !== "off"}
          onEdit={setEdited}
        />
      )}
      {isHandsFree && <PauseOverlay />}
      {painSheet}
      {edited && (
        <ActiveSetEditor set={edited} onClose={() => setEdited(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: space.sm },
  entry: { gap: space.sm },
});
