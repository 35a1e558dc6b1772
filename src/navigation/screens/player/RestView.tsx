import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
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

export function RestView({
  live,
  next,
}: {
  live: LiveWorkout;
  next: SetToDo;
}): ReactElement {
  const { t } = useTranslation("player");
  const format = useFormat();
  const write = useWrite();
  const record = useAppSelector(selectFreshRecord);
  return (
    <>
      {record && (
        <Badge
          testID="live-record"
          tone="record"
          icon={Star}
          label={t("newRecord", { lift: format.set(record) })}
          style={styles.record}
        />
      )}
      <RestRing plan={live.plan} />
      <RestLengthControl
        value={live.plan.restSec}
        onChange={(seconds) => void write(setRestLength(seconds))}
      />
      <SensorStatus />
      <UpNext next={next} previous={live.sets.at(-1)} />
    </>
  );
}

const styles = StyleSheet.create({ record: { alignSelf: "center" } });
