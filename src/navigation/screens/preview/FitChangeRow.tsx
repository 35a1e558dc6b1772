import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Ban from "lucide-react-native/icons/ban";
import Minus from "lucide-react-native/icons/minus";
import Scissors from "lucide-react-native/icons/scissors";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import {
  selectExerciseGetter,
  selectProfile,
} from "../../../store/profile/selectors";
import {
  findRestriction,
  isSparedArea,
} from "../../../training/equipment/restrictions";
import type { FitChange } from "../../../training/fitting/types";

const ICONS = {
  replaced: ArrowLeftRight,
  unsuitable: Ban,
  removed: Minus,
  shortened: Scissors,
};

interface FitChangeRowProps {
  /** The changes to one exercise. A replacement comes first. */
  changes: [FitChange, ...FitChange[]];
}

export function FitChangeRow({ changes }: FitChangeRowProps): ReactElement {
  const { t } = useTranslation(["fitting", "common", "equipment"]);
  const getExercise = useAppSelector(selectExerciseGetter);
  const profile = useAppSelector(selectProfile);
  const [firstChange] = changes;
  const exercise = getExercise(firstChange.exerciseId);
  const { name, muscleGroup } = exercise;

  function formatRestriction(): string {
    const restriction = findRestriction(exercise, profile);
    if (!restriction) return t("reason.pain");
    if (restriction === "secondDumbbell") return t("reason.secondDumbbell");
    return isSparedArea(restriction)
      ? t("reason.spared", { name: t(`equipment:area.${restriction}`) })
      : t("reason.equipment", { name: t(`common:equipment.${restriction}`) });
  }

  function formatChange(change: FitChange): string[] {
    switch (change.kind) {
      case "replaced":
        return [formatRestriction()];
      case "unsuitable":
        return [
          `${t("leftOut")} · ${formatRestriction()}`,
          t("nothingSuitable", {
            group: t(`common:muscleGroup.${muscleGroup}`),
          }),
        ];
      case "removed":
        return [t("removed")];
      case "shortened":
        return [
          t("shortened", {
            sets: t("common:setCount", { count: change.setCount }),
            originalSetCount: change.originalSetCount,
          }),
        ];
    }
  }

  return (
    <Row
      icon={ICONS[firstChange.kind]}
      label={
        firstChange.kind === "replaced"
          ? `${name} → ${getExercise(firstChange.replacementId).name}`
          : name
      }
      hint={changes.flatMap(formatChange).join("\n")}
    />
  );
}
