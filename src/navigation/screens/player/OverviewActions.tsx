import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Link from "lucide-react-native/icons/link";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Unlink from "lucide-react-native/icons/unlink";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow, IconButton } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import type { AppThunk } from "../../../store/types";
import {
  addSet,
  jumpToExercise,
  moveExercise,
  pairExercise,
  skipExercise,
  unpairExercise,
} from "../../../store/workout/planThunks";
import type { ActiveWorkout, PlanItem } from "../../../training/types";
import { getPairableGroups } from "../../../training/workout/arrangement";
import { getItemSets, hasOpenSets } from "../../../training/workout/plan";
import { ActiveSwapSheet } from "./ActiveSwapSheet";

export interface OverviewActionsProps {
  activeWorkout: ActiveWorkout;
  item: PlanItem;
  isCurrent: boolean;
  /** Called after an action that takes the Player to another exercise. */
  onJump: () => void;
}

export function OverviewActions({
  activeWorkout,
  item,
  isCurrent,
  onJump,
}: OverviewActionsProps): ReactElement {
  const { t } = useTranslation(["player", "activeSet", "customWorkouts"]);
  const write = useWrite();
  const [isSwapping, setIsSwapping] = useState(false);
  const { plan } = activeWorkout;
  const isUnfinished = hasOpenSets(activeWorkout, item.id);
  const hasSkippedSets = getItemSets(plan, item.id).some(
    ({ isSkipped }) => isSkipped,
  );

  async function editPlan(thunk: AppThunk, jumps = false): Promise<void> {
    if ((await write(thunk)) && jumps) onJump();
  }

  return (
    <>
      <ChipRow wrap>
        {!isCurrent && (isUnfinished || hasSkippedSets) && (
          <Chip
            role="button"
            selected
            icon={Play}
            label={t("jumpTo")}
            onPress={() => void editPlan(jumpToExercise(item.id), true)}
          />
        )}
        <Chip
          role="button"
          icon={Plus}
          label={t("addSet")}
          onPress={() => void editPlan(addSet(item.id), !isUnfinished)}
        />
        {isUnfinished && (
          <>
            <Chip
              role="button"
              icon={ArrowLeftRight}
              label={t("swap")}
              onPress={() => setIsSwapping(true)}
            />
            <Chip
              role="button"
              icon={SkipForward}
              label={t("skipExercise")}
              onPress={() => void editPlan(skipExercise(item.id), isCurrent)}
            />
            <IconButton
              variant="plain"
              icon={ArrowUp}
              label={t("customWorkouts:moveUp")}
              disabled={item === plan.items[0]}
              onPress={() => void editPlan(moveExercise(item.id, -1))}
            />
            <IconButton
              variant="plain"
              icon={ArrowDown}
              label={t("customWorkouts:moveDown")}
              disabled={item === plan.items.at(-1)}
              onPress={() => void editPlan(moveExercise(item.id, 1))}
            />
            {getPairableGroups(activeWorkout, item.id) && (
              <Chip
                role="button"
                icon={Link}
                label={t("customWorkouts:superset.pair")}
                onPress={() => void editPlan(pairExercise(item.id))}
              />
            )}
            {item.supersetId !== null && (
              <Chip
                role="button"
                icon={Unlink}
                label={t("activeSet:unpair")}
                onPress={() => void editPlan(unpairExercise(item.id))}
              />
            )}
          </>
        )}
      </ChipRow>
      {isSwapping && (
        <ActiveSwapSheet
          activeWorkout={activeWorkout}
          item={item}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </>
  );
}
