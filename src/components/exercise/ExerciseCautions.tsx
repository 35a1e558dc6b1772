import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ExerciseMetadata } from "../../catalog/types";
import { LIMITED_FONT_SCALE } from "../../theme";
import { Banner } from "../Banner";
import { Icon } from "../Icon";
import { Text } from "../Text";

interface ExerciseCautionsProps {
  exercise: Pick<ExerciseMetadata, "cautions">;
}

/** Each caution with its explanation. Renders nothing if there are none. */
export function ExerciseCautions({
  exercise,
}: ExerciseCautionsProps): ReactElement[] {
  const { t } = useTranslation("cautions");
  return exercise.cautions.map((caution) => (
    <Banner
      key={caution}
      role="note"
      icon={ShieldAlert}
      title={t(`${caution}.title`)}
      message={t(`${caution}.message`)}
    />
  ));
}

/** One line per caution, for the Player. Renders nothing if there are none. */
export function CompactExerciseCautions({
  exercise,
}: ExerciseCautionsProps): ReactElement[] {
  const { t } = useTranslation("cautions");
  return exercise.cautions.map((caution) => (
    <View key={caution} role="note" style={styles.line}>
      <Icon icon={ShieldAlert} size={16} />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.text}
      >
        {t(`${caution}.title`)}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});
