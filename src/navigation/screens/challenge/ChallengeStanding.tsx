import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import {
  CHALLENGE_LENGTH,
  daysDone,
  weekOf,
} from "../../../training/challenge";
import type { ChallengeResult, Enrollment } from "../../../training/types";
import { sumBy } from "../../../utils/collections";
import { preventLineBreaks } from "../../../utils/text";
import { ChallengeDial } from "./ChallengeDial";

interface ChallengeStandingProps {
  enrollment: Enrollment;
  results: readonly ChallengeResult[];
}

export function ChallengeStanding({
  enrollment,
  results,
}: ChallengeStandingProps): ReactElement {
  const { t } = useTranslation("challenge");
  const format = useFormat();
  const done = daysDone(enrollment);
  const isActive = enrollment.status === "active";
  return (
    <View style={styles.standing}>
      <View style={styles.words}>
        <Text variant="overline" tone="muted">
          {t("title")}
        </Text>
        <Text role="heading" variant="headlineSmall">
          {isActive
            ? t("week", { week: weekOf(enrollment.currentDay) })
            : t("completed")}
        </Text>
        <Text variant="row">
          {t("daysDone", { done, total: CHALLENGE_LENGTH })}
        </Text>
        {results.length > 0 && (
          <Text variant="bodySmall" tone="muted">
            {t(isActive ? "lifted" : "liftedInTotal", {
              volume: preventLineBreaks(
                format.volume(sumBy(results, (result) => result.volumeKg)),
              ),
            })}
          </Text>
        )}
      </View>
      <ChallengeDial size={108} daysDone={done} isActive={isActive}>
        <Text variant="figure" maxFontSizeMultiplier={1}>
          {done}
        </Text>
      </ChallengeDial>
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: space.xs },
});
