import Star from "lucide-react-native/icons/star";
import { Activity, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../../../components";
import { RestLengthControl } from "../../../components/RestLengthControl";
import { useFormat } from "../../../hooks/useFormat";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { setRestLength } from "../../../store/workout/planThunks";
import {
  selectFreshRecord,
  type SetToDo,
} from "../../../store/workout/selectors";
import type { LiveWorkout } from "../../../training/types";
import { RestRing } from "./RestRing";
import { SensorStatus } from "./SensorStatus";
import { UpNext } from "./UpNext";

interface RestViewProps {
  live: LiveWorkout;
  /** The set after the rest. Null hides the view. */
  next: SetToDo | null;
}

/** Stays mounted during a set, so that Complete Set only reveals the timer. */
export function RestView({ live, next }: RestViewProps): ReactElement {
  const { t } = useTranslation("player");
  const format = useFormat();
  const write = useWrite();
  const record = useAppSelector(selectFreshRecord);
  return (
    <>
      {next && record && (
        <Badge
          testID="live-record"
          tone="record"
          icon={Star}
          label={t("newRecord", { lift: format.set(record) })}
          style={styles.record}
        />
      )}
      <Activity mode={next ? "visible" : "hidden"}>
        <RestRing plan={live.plan} />
        <RestLengthControl
          value={live.plan.restSec}
          onChange={(seconds) => void write(setRestLength(seconds))}
        />
      </Activity>
      {next && (
        <>
          <SensorStatus />
          <UpNext next={next} previous={live.sets.at(-1)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ record: { alignSelf: "center" } });
