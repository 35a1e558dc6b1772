import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dialog, Text } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import {
  selectActiveEnrollment,
  selectDueDay,
  selectLapsedDays,
} from "../../../store/programs/selectors";
import {
  leaveProgram,
  restartProgram,
  startProgram,
} from "../../../store/programs/thunks";
import { getWording } from "./wording";

/** Asks whether to resume or restart the active program, while its screen is in front. */
export function LapsePrompt(): ReactNode {
  const { t } = useTranslation("programs");
  const write = useWrite();
  const isFocused = useIsFocused();
  const lapsedDays = useAppSelector(selectLapsedDays);
  const enrollment = useAppSelector(selectActiveEnrollment);
  const dueDay = useAppSelector(selectDueDay);
  if (!isFocused || lapsedDays === null || !dueDay) return null;

  const { programId, day } = dueDay;
  const wording = getWording(programId);
  // Dismissing it loses nothing, so it counts as resuming.
  const resume = (): void => void write(startProgram(programId));
  // At day 1 a restart equals a resume, so the alternative is to leave.
  const isFirstDay = day === 1;
  const alternative = isFirstDay
    ? {
        label: t("leave", wording),
        onPress: () => void write(leaveProgram(programId)),
      }
    : {
        label: t("lapse.restart"),
        onPress: () => void write(restartProgram(programId)),
      };
  return (
    <Dialog
      title={t("lapse.title")}
      message={t(
        isFirstDay ? "lapse.firstDayMessage" : "lapse.message",
        wording,
      )}
      header={
        <View>
          <Text variant="numeral" align="center">
            {lapsedDays}
          </Text>
          <Text variant="overline" tone="muted" align="center">
            {t(
              enrollment?.lastWorkoutAt === null
                ? "lapse.daysSinceStart"
                : "lapse.daysSinceWorkout",
              wording,
            )}
          </Text>
        </View>
      }
      actions={[
        { label: t("lapse.resume", { day }), onPress: resume },
        alternative,
      ]}
      onClose={resume}
    />
  );
}
