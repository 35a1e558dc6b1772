import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  DatePicker,
  Group,
  OptionCard,
  Row,
  SwitchRow,
  Text,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import type { FileExercise } from "../../../transfer/csv/types";
import { getTopSets, guessChangeDay } from "../../../transfer/import/pairs";
import type { ImportDraft, PairRule } from "../../../transfer/import/types";
import { preventLineBreaks } from "../../../utils/text";

interface PairQuestionProps {
  draft: ImportDraft;
  /** Its latest top set is the example. */
  exercise: FileExercise;
  /** Null until the user answers: a wrong default would double every weight. */
  rule: PairRule | null;
  /** Some of the file's workouts are already stored, and keep their weights. */
  isReimport?: boolean;
  onChange: (rule: PairRule) => void;
}

export function PairQuestion({
  draft,
  exercise,
  rule,
  isReimport = false,
  onChange,
}: PairQuestionProps): ReactElement | null {
  const { t } = useTranslation("importQuestions");
  const format = useFormat();
  const [isPickingDay, setIsPickingDay] = useState(false);
  const topSets = useMemo(() => getTopSets(exercise, draft), [exercise, draft]);
  const example = topSets.at(-1);
  if (!example) return null;
  const changedOn = rule?.changedOn ?? null;

  return (
    <View testID="pair-question" style={styles.section}>
      <View style={styles.words}>
        <Text role="heading" variant="headlineSmall">
          {t("pair.title")}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {t("pair.example", {
            exercise: exercise.name,
            set: preventLineBreaks(format.set(example, "dumbbell")),
          })}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t("pair.title")}
        style={styles.section}
      >
        {[false, true].map((halved) => (
          <OptionCard
            key={String(halved)}
            label={t(halved ? "pair.both" : "pair.one")}
            hint={t("pair.result", {
              weight: format.weight(example.weightKg / (halved ? 2 : 1)),
            })}
            selected={rule?.halved === halved}
            onPress={() => onChange({ halved, changedOn })}
          />
        ))}
      </View>
      {isReimport && rule?.halved && (
        <Text variant="bodySmall" tone="muted">
          {t("pair.onlyNew")}
        </Text>
      )}
      {rule && (topSets.length > 1 || changedOn !== null) && (
        <Group>
          <SwitchRow
            label={t(rule.halved ? "pair.oneBefore" : "pair.bothBefore")}
            value={changedOn !== null}
            onChange={(hasChanged) =>
              onChange({
                ...rule,
                changedOn: hasChanged
                  ? guessChangeDay(topSets, rule.halved)
                  : null,
              })
            }
          />
          {changedOn !== null && (
            <Row
              label={t("pair.changedOn")}
              value={format.day(changedOn)}
              onPress={() => setIsPickingDay(true)}
            />
          )}
        </Group>
      )}
      {rule && changedOn !== null && isPickingDay && (
        <DatePicker
          title={t("pair.changedOn")}
          maxDay={draft.today}
          value={changedOn}
          onPick={(day) => onChange({ ...rule, changedOn: day })}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  words: { gap: space.xs },
});
