import Star from "lucide-react-native/icons/star";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Celebration, Text } from "../../../components";
import { RestLengthControl } from "../../../components/RestLengthControl";
import { useFormat } from "../../../hooks/useFormat";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { setRestLength } from "../../../store/workout/restThunks";
import type { UpcomingSet } from "../../../store/workout/selectors";
import { space } from "../../../theme";
import type { ActiveWorkout, NewRecord, Rest } from "../../../training/types";
import { RestRing } from "./RestRing";
import { UpNext } from "./UpNext";
import { usePlayerLayout } from "./usePlayerLayout";

interface RecordBadgeProps {
  record: NewRecord | undefined;
  celebratesRecord: boolean;
}

function RecordBadge({
  record,
  celebratesRecord,
}: RecordBadgeProps): ReactNode {
  const { t } = useTranslation("player");
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  if (!record) return null;
  const lift = format.set(record, getExercise(record.exerciseId).loadType);
  return (
    <Celebration
      key={record.setId}
      distance={120}
      shouldPlay={celebratesRecord}
      style={styles.record}
    >
      <Badge
        testID="live-record"
        tone="record"
        icon={Star}
        label={t("newRecord", { lift })}
      />
    </Celebration>
  );
}

/** Without the slider, the rest length's buttons stand on either side of the ring. */
function RestTimer({
  rest,
  hasSlider,
}: {
  rest: Rest;
  hasSlider: boolean;
}): ReactElement {
  const write = useWrite();
  return (
    <>
      {hasSlider && <RestRing rest={rest} />}
      <RestLengthControl
        value={rest.lengthSec}
        center={hasSlider ? undefined : <RestRing rest={rest} isFlanked />}
        onChange={(seconds) => void write(setRestLength(seconds))}
      />
    </>
  );
}

interface RestViewProps extends RecordBadgeProps {
  activeWorkout: ActiveWorkout;
  /** Null after the last set, while its confirmation is due. */
  next: UpcomingSet | null;
  effortQuestion: ReactElement | null;
}

/** The Player between two sets: during a rest, and while following along waits for a tap. */
export function RestView({
  activeWorkout: { plan, sets },
  next,
  effortQuestion,
  ...recordProps
}: RestViewProps): ReactElement {
  const { t } = useTranslation(["coach", "player"]);
  const { fitsSliderWithQuestion } = usePlayerLayout();
  return (
    <>
      {next && <UpNext next={next} loggedSets={sets} />}
      {plan.rest ? (
        <RestTimer
          rest={plan.rest}
          hasSlider={fitsSliderWithQuestion || !effortQuestion}
        />
      ) : (
        <View style={styles.prompt}>
          <Text role="heading" variant="cardTitle" align="center">
            {t(next ? "ready" : "player:allDoneTitle")}
          </Text>
        </View>
      )}
      {effortQuestion && <View style={styles.question}>{effortQuestion}</View>}
      <RecordBadge {...recordProps} />
    </>
  );
}

const styles = StyleSheet.create({
  record: { alignSelf: "center", marginBottom: -space.xs },
  prompt: { flexGrow: 1, justifyContent: "center" },
  // Its heading is a touch target high, which leaves space enough above the text.
  question: { marginTop: -space.sm },
});
