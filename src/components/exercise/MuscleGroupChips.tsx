import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { MUSCLE_GROUPS, type MuscleGroup } from "../../catalog/types";
import { size } from "../../theme";
import { Chip, ChipRow } from "../Chip";

interface MuscleGroupChipsProps {
  value: MuscleGroup | null;
  onChange: (group: MuscleGroup) => void;
}

/** A chip for each group, to go in a `ChipRow`. */
export function MuscleGroupChips({
  value,
  onChange,
}: MuscleGroupChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return MUSCLE_GROUPS.map((group) => (
    <Chip
      key={group}
      label={t(`muscleGroup.${group}`)}
      selected={group === value}
      onPress={() => onChange(group)}
    />
  ));
}

interface MuscleGroupFilterProps {
  /** Null selects all groups. */
  value: MuscleGroup | null;
  onChange: (group: MuscleGroup | null) => void;
}

export function MuscleGroupFilter({
  value,
  onChange,
}: MuscleGroupFilterProps): ReactElement {
  const { t } = useTranslation();
  // In a wider window a scrolling row would be clipped short of the screen edge.
  const isWide = useWindowDimensions().width > size.content;
  return (
    <ChipRow wrap={isWide}>
      <Chip
        label={t("all")}
        selected={value === null}
        onPress={() => onChange(null)}
      />
      <MuscleGroupChips value={value} onChange={onChange} />
    </ChipRow>
  );
}
