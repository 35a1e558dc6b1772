import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Deferred, Hideable } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import {
  selectFollowingSet,
  selectLiveWorkout,
  selectSetToDo,
} from "../../../store/workout/selectors";
import { space } from "../../../theme";
import { lastWorkedItem } from "../../../training/plan";
import type { LoggedSet } from "../../../training/types";
import { DoneSets } from "./DoneSets";
import { Guidance } from "./Guidance";
import { LastTime } from "./LastTime";
import { LiveSetEditor } from "./LiveSetEditor";
import { NothingLeft } from "./NothingLeft";
import { RestView } from "./RestView";
import { SensorStatus } from "./SensorStatus";
import { SetEntry } from "./SetEntry";
import { SetHeading } from "./SetHeading";
import { UpNext } from "./UpNext";
import { usePlayerLayout } from "./usePlayerLayout";

/** The views of a set and of its rest both stay mounted, so Complete Set only swaps them. */
export function PlayerBody(): ReactNode {
  const live = useAppSelector(selectLiveWorkout);
  const set = useAppSelector(selectSetToDo);
  const followingSet = useAppSelector(selectFollowingSet);
  // Held here, so that a rest running out does not close the editor.
  const [edited, setEdited] = useState<LoggedSet | null>(null);
  const layout = usePlayerLayout();
  if (!live) return null;

  const isResting = live.plan.restDeadline !== null;
  const activeSet = isResting ? null : set;
  const setAfterRest = isResting ? set : followingSet;
  const doneSetsItem = activeSet?.item ?? lastWorkedItem(live);
  return (
    <View style={[styles.column, !activeSet && styles.doneSetsFirst]}>
      {set ? (
        <View style={styles.column}>
          <Hideable isVisible={isResting} style={styles.column}>
            <RestView plan={live.plan} />
          </Hideable>
          <Hideable isVisible={!isResting} style={styles.column}>
            <SetHeading plan={live.plan} set={set} />
            <Guidance exercise={set.exercise} layout={layout} />
          </Hideable>
          <SensorStatus />
          <SetEntry set={set} isVisible={!isResting} />
          <Hideable isVisible={isResting}>
            {setAfterRest && (
              <UpNext
                next={setAfterRest}
                previous={activeSet?.item ?? live.sets.at(-1)}
              />
            )}
          </Hideable>
        </View>
      ) : (
        <NothingLeft hasSets={live.sets.length > 0} />
      )}
      {doneSetsItem && (
        <DoneSets
          live={live}
          item={doneSetsItem}
          leading={
            activeSet && (
              <Deferred enabled={live.sets.length === 0}>
                <LastTime live={live} set={activeSet} />
              </Deferred>
            )
          }
          onEdit={setEdited}
        />
      )}
      {edited && <LiveSetEditor set={edited} onClose={() => setEdited(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: space.sm },
  doneSetsFirst: { flexDirection: "column-reverse" },
});
