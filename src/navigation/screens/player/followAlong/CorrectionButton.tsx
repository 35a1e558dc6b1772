import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Touchable } from "../../../../components";
import { useServices } from "../../../../hooks/useServices";
import { useWrite } from "../../../../hooks/useWrite";
import { correctSet } from "../../../../store/workout/setThunks";
import { radius, stroke, useTheme } from "../../../../theme";
import { clamp, REPS, SECONDS } from "../../../../training/limits";
import type { LoggedSet } from "../../../../training/types";

const STEP_SEC = 5;

interface CorrectionButtonProps {
  set: LoggedSet;
  direction: -1 | 1;
}

/** A large − or + for a set that the user did not enter. */
export function CorrectionButton({
  set,
  direction,
}: CorrectionButtonProps): ReactElement {
  const { t } = useTranslation(["coach", "common"]);
  const { colors } = useTheme();
  const { haptics } = useServices();
  const write = useWrite();
  const isIncrease = direction > 0;
  const label =
    set.seconds === null
      ? t(isIncrease ? "common:stepper.repMore" : "common:stepper.repFewer")
      : t(isIncrease ? "secondsMore" : "secondsFewer", { seconds: STEP_SEC });
  const correction =
    set.seconds === null
      ? { reps: clamp(set.reps + direction, REPS) }
      : { seconds: clamp(set.seconds + direction * STEP_SEC, SECONDS) };

  return (
    <Touchable
      isRepeatable
      aria-label={label}
      style={[styles.button, { borderColor: colors.outline }]}
      onPress={() => {
        haptics.tick();
        void write(correctSet(set.id, correction));
      }}
    >
      <Icon icon={isIncrease ? Plus : Minus} size={28} bold />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.button,
    borderWidth: stroke.outline,
  },
});
