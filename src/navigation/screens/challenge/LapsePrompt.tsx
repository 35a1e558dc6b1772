import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dialog, Text } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { selectLapsedDays } from "../../../store/challenge/selectors";
import {
  leaveChallenge,
  restartChallenge,
  resumeChallenge,
} from "../../../store/challenge/thunks";
import { useAppSelector } from "../../../store/hooks";

export function LapsePrompt({ currentDay }: { currentDay: number }): ReactNode {
  const { t } = useTranslation("challenge");
  const write = useWrite();
  const days = useAppSelector(selectLapsedDays);
  if (days === null) return null;

  // Dismissing it loses nothing, so it counts as resuming.
  const resume = (): void => void write(resumeChallenge());
  // At day 1 a restart equals a resume, so the alternative is to leave.
  const isFirstDay = currentDay === 1;
  const alternative = isFirstDay
    ? { label: t("leave"), onPress: () => void write(leaveChallenge()) }
    : {
        label: t("lapse.restart"),
        onPress: () => void write(restartChallenge()),
      };
  return (
    <Dialog
      title={t("lapse.title")}
      message={t(isFirstDay ? "lapse.firstDayMessage" : "lapse.message")}
      header={
        <View>
          <Text variant="numeral" align="center">
            {days}
          </Text>
          <Text variant="overline" tone="muted" align="center">
            {t("lapse.daysAway")}
          </Text>
        </View>
      }
      actions={[
        { label: t("lapse.resume", { day: currentDay }), onPress: resume },
        alternative,
      ]}
      onClose={resume}
    />
  );
}
