import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UNITS, type Units } from "../../../catalog/types";
import { Button, OptionCard, Screen } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { getMeasure } from "../../../training/measures";
import type { FileSet, TrainingLog } from "../../../transfer/csv/types";

interface UnitQuestionProps {
  log: TrainingLog;
  onBack: () => void;
  onAnswer: (units: Units) => void;
}

function lacksUnit({ weight }: FileSet): boolean {
  return weight.units === null && weight.value > 0;
}

/** Nothing is preselected: a wrong answer would skew every record. */
export function UnitQuestion({
  log,
  onBack,
  onAnswer,
}: UnitQuestionProps): ReactElement {
  const { t } = useTranslation([
    "importing",
    "fileErrors",
    "settings",
    "common",
  ]);
  const format = useFormat();
  const [answer, setAnswer] = useState<Units | null>(null);
  const example = log.workouts
    .findLast(({ sets }) => sets.some(lacksUnit))
    ?.sets.find(lacksUnit);

  return (
    <Screen
      overline={t("preview.from", {
        tracker: log.tracker,
        context: log.tracker,
      })}
      title={t("unit.title")}
      subtitle={t("fileErrors:unitNeeded")}
      back={{ onPress: onBack }}
      footer={
        <Button
          label={t("common:continue")}
          disabled={!answer}
          onPress={() => answer && onAnswer(answer)}
        />
      }
    >
      <View
        role="radiogroup"
        aria-label={t("unit.title")}
        style={styles.options}
      >
        {UNITS.map((units) => (
          <OptionCard
            key={units}
            label={t(`settings:units.${units}`)}
            hint={
              example &&
              `${example.exercise.name} · ${format.amount(getMeasure(example))} × ${format.number(example.weight.value, 2)} ${units}`
            }
            selected={answer === units}
            onPress={() => setAnswer(units)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.md },
});
