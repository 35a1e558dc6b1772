import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import {
  EFFORT_RPE,
  EFFORTS,
  getEffort,
} from "../../training/progression/effort";
import { Chip, ChipRow } from "../Chip";
import { Text } from "../Text";

interface EffortChipsProps {
  rpe: number | null;
  /** Pressing the selected chip clears the rating. */
  onChange: (rpe: number | null) => void;
}

export function EffortChips({ rpe, onChange }: EffortChipsProps): ReactElement {
  const { t } = useTranslation("sets");
  const selectedEffort = getEffort(rpe);
  return (
    <View style={styles.row}>
      <Text variant="captionStrong" tone="muted">
        {t("effortLabel")}
      </Text>
      <ChipRow wrap>
        {EFFORTS.map((effort) => (
          <Chip
            key={effort}
            role="checkbox"
            label={t(`effort.${effort}`)}
            selected={effort === selectedEffort}
            onPress={() =>
              onChange(effort === selectedEffort ? null : EFFORT_RPE[effort])
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingLeft: space.xs,
  },
});
