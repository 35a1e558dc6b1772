import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Card, Divider, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { changeSince } from "../../../training/comparison";
import type { Lift, LoggedSet, Outing } from "../../../training/types";
import { groupBy } from "../../../utils/collections";
import { ChangeBadge } from "../progress/ChangeBadge";
import { Section } from "../progress/Section";
import { formatSets } from "../progress/formatSets";

interface VerdictProps {
  last: readonly Lift[] | undefined;
  now: readonly Lift[];
}

function Verdict({ last, now }: VerdictProps): ReactElement {
  const { t } = useTranslation(["summary", "common"]);
  const format = useFormat();
  const change = last && changeSince(last, now);
  if (!change?.by) return <Badge label={t(change ? "same" : "firstTime")} />;
  return (
    <ChangeBadge
      by={change.by}
      write={
        change.of === "weight"
          ? format.weight
          : (count) => t("common:repCount", { count })
      }
    />
  );
}

interface AgainstLastTimeProps {
  sets: readonly LoggedSet[];
  /** Each exercise's outings before this workout, the latest first. */
  earlier: Record<string, Outing[]>;
}

export function AgainstLastTime({
  sets,
  earlier,
}: AgainstLastTimeProps): ReactElement {
  const { t } = useTranslation(["summary", "sets"]);
  const format = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  return (
    <Section title={t("againstLast")}>
      <Card padded={false}>
        {[...groupBy(sets, (set) => set.exerciseId)].map(
          ([exerciseId, now], index) => {
            const last = earlier[exerciseId]?.[0]?.sets;
            const { name, perSide } = exerciseOf(exerciseId);
            return (
              <View key={exerciseId}>
                {index > 0 && <Divider inset={space.md} />}
                <View
                  accessible
                  testID="exercise-comparison"
                  style={styles.row}
                >
                  <ExerciseThumbnail exercise={{ id: exerciseId }} size={48} />
                  <View style={styles.details}>
                    <Text
                      variant="label"
                      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                    >
                      {name}
                    </Text>
                    {perSide && (
                      <Text variant="caption" tone="muted">
                        {t("sets:repsPerSide")}
                      </Text>
                    )}
                    <View style={styles.line}>
                      <Text variant="bodySmall" style={styles.sets}>
                        {formatSets(now, format)}
                      </Text>
                      <Verdict last={last} now={now} />
                    </View>
                    {last && (
                      <Text variant="caption" tone="muted">
                        {t("lastTime", { sets: formatSets(last, format) })}
                      </Text>
                    )}
                  </View>
                </View>
              </View>
            );
          },
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  details: { flex: 1, gap: space.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  sets: { flex: 1 },
});
