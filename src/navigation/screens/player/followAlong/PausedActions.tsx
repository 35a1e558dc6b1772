import Play from "lucide-react-native/icons/play";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { useFormat } from "../../../../hooks/useFormat";
import {
  selectNeedsCountCheck,
  selectPacedMeasure,
} from "../../../../store/followAlong/selectors";
import {
  logPacedSoFar,
  resumeFollowAlong,
} from "../../../../store/followAlong/thunks";
import { useAppSelector } from "../../../../store/hooks";
import { completeSet } from "../../../../store/workout/setThunks";
import { ActionPair, SetActions } from "../SetActions";

export function PausedActions({
  plannedSetId,
}: {
  plannedSetId: number;
}): ReactElement {
  const { t } = useTranslation(["coach", "player"]);
  const format = useFormat();
  const measure = useAppSelector(selectPacedMeasure);
  const needsCountCheck = useAppSelector(selectNeedsCountCheck);
  // A correction ends the check, but must not put Resume in the position of Complete Set.
  const [checkedSetId, setCheckedSetId] = useState<number>();
  const isCheckedSet = checkedSetId === plannedSetId;
  if (needsCountCheck && !isCheckedSet) setCheckedSetId(plannedSetId);
  useAnnouncement(t("paused"));
  if (isCheckedSet) return <SetActions plannedSetId={plannedSetId} />;
  return (
    <ActionPair
      secondary={
        measure
          ? {
              label: t("logAmount", { amount: format.measure(measure) }),
              thunk: logPacedSoFar(),
            }
          : { label: t("player:completeSet"), thunk: completeSet(plannedSetId) }
      }
      primary={{
        testID: "resume",
        label: t("resume"),
        icon: Play,
        thunk: resumeFollowAlong(),
      }}
    />
  );
}
