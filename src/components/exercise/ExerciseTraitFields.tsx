import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { METRICS } from "../../catalog/types";
import { Banner } from "../Banner";
import { Chip, ChipRow } from "../Chip";
import { Field } from "../Field";
import { Group } from "../Group";
import { SwitchRow } from "../Row";
import { SegmentedControl } from "../SegmentedControl";
import type { ExerciseForm } from "./useExerciseForm";

const LOAD_OPTIONS = [
  { id: "twoDumbbells", loadType: "dumbbell", dumbbells: 2 },
  { id: "oneDumbbell", loadType: "dumbbell", dumbbells: 1 },
  { id: "bodyweight", loadType: "bodyweight", dumbbells: 0 },
  { id: "assisted", loadType: "assisted", dumbbells: 0 },
  { id: "external", loadType: "external", dumbbells: 0 },
] as const;

/** A custom exercise's measure, load and one-sidedness. */
export function ExerciseTraitFields({
  form: { values, isInActiveWorkout, changesMetricOrLoad, updateValues },
}: {
  form: ExerciseForm;
}): ReactElement {
  const { t } = useTranslation("customExercises");
  if (isInActiveWorkout) return <Banner icon={Info} message={t("inUse")} />;
  return (
    <>
      <Field label={t("metricLabel")}>
        <SegmentedControl
          label={t("metricLabel")}
          options={METRICS.map((metric) => ({
            value: metric,
            label: t(`metric.${metric}`),
          }))}
          value={values.metric}
          onChange={(metric) => updateValues({ metric })}
        />
      </Field>
      <Field label={t("loadLabel")} hint={t(`loadHint.${values.loadType}`)}>
        <View role="radiogroup" aria-label={t("loadLabel")}>
          <ChipRow wrap>
            {LOAD_OPTIONS.map(({ id, loadType, dumbbells }) => (
              <Chip
                key={id}
                label={t(`load.${id}`)}
                selected={
                  loadType === values.loadType && dumbbells === values.dumbbells
                }
                onPress={() => updateValues({ loadType, dumbbells })}
              />
            ))}
          </ChipRow>
        </View>
      </Field>
      {changesMetricOrLoad && <Banner icon={Info} message={t("historyKept")} />}
      <Group>
        <SwitchRow
          label={t("perSide")}
          hint={t("perSideHint")}
          value={values.perSide}
          onChange={(perSide) => updateValues({ perSide })}
        />
      </Group>
    </>
  );
}
