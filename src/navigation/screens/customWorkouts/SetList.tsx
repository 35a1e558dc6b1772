import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { Button, Group, Icon, Row } from "../../../components";
import { SetKindControl } from "../../../components/workout/SetKindControl";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { TARGET_SETS } from "../../../training/limits";
import {
  changeSetWeight,
  patchSets,
  removeSet,
  resizeSets,
} from "../../../training/templates/itemEdits";
import type { TemplateItem, TemplateSet } from "../../../training/types";
import { TargetFields } from "./TargetFields";
import { useWeighedSets } from "./useWeighedSets";

interface SetListProps {
  item: TemplateItem;
  exercise: Exercise;
  onChange: (item: TemplateItem) => void;
}

/** One row for each set. A row expands to the set's fields. */
export function SetList({
  item,
  exercise,
  onChange,
}: SetListProps): ReactElement {
  const { t } = useTranslation(["customWorkouts", "sets"]);
  const format = useFormat();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const sets = useWeighedSets(item);

  function formatSet({ kind, range, weightKg }: TemplateSet): string {
    const prefix = kind === "working" ? "" : `${t(`sets:kind.${kind}`)} · `;
    const target = prefix + format.range(range);
    if (!weightKg) return target;
    return `${target} × ${format.load(weightKg, exercise.loadType)}`;
  }

  function addSet(): void {
    onChange(resizeSets(item, sets.length + 1));
    setExpandedIndex(sets.length);
  }

  function renderFields(set: TemplateSet, index: number): ReactElement {
    return (
      <View style={styles.fields}>
        <SetKindControl
          value={set.kind}
          onChange={(kind) => onChange(patchSets(item, { kind }, index))}
        />
        <TargetFields
          exercise={exercise}
          range={set.range}
          weightKg={set.weightKg}
          onRangeChange={(range) => onChange(patchSets(item, { range }, index))}
          onWeightChange={(weightKg) =>
            onChange(changeSetWeight(item, sets, index, weightKg))
          }
        />
        {sets.length > TARGET_SETS.min && (
          <Button
            variant="dangerPlain"
            size="small"
            label={t("removeSet")}
            onPress={() => {
              onChange(removeSet(item, index));
              setExpandedIndex(null);
            }}
          />
        )}
      </View>
    );
  }

  return (
    <Group>
      {sets.map((set, index) => {
        const isExpanded = index === expandedIndex;
        return (
          <View key={index}>
            <Row
              testID="template-set"
              label={t("sets:editTitle", { number: index + 1 })}
              value={formatSet(set)}
              aria-expanded={isExpanded}
              trailing={
                <Icon
                  icon={isExpanded ? ChevronUp : ChevronDown}
                  tone="faint"
                  size={18}
                />
              }
              onPress={() => setExpandedIndex(isExpanded ? null : index)}
            />
            {isExpanded && renderFields(set, index)}
          </View>
        );
      })}
      {sets.length < TARGET_SETS.max && (
        <Row
          label={t("addSet")}
          trailing={<Icon icon={Plus} size={18} />}
          onPress={addSet}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
