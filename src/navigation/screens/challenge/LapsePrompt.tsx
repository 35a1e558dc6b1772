import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dialog, Text } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { selectLapsedDays } from "../../../store/challenge/selectors";
import {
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
  return (
    <Dialog
      title={t("lapse.title")}
      message={t("lapse.message")}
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
        {
          label: t("lapse.restart"),
          onPress: () => void write(restartChallenge()),
        },
      ]}
      onClose={resume}
    />
  );
}
