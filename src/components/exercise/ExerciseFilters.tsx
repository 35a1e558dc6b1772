import Check from "lucide-react-native/icons/check";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import PersonStanding from "lucide-react-native/icons/person-standing";
import UserRound from "lucide-react-native/icons/user-round";
import Video from "lucide-react-native/icons/video";
import {
  memo,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ExerciseFilter } from "../../catalog/search";
import { useAppSelector } from "../../store/hooks";
import { selectExerciseSearch } from "../../store/library/selectors";
import { space } from "../../theme";
import { Chip, ChipRow } from "../Chip";
import { SearchField } from "../SearchField";
import { EquipmentFilterChip } from "./EquipmentFilterChip";
import { MuscleGroupFilter } from "./MuscleGroupChips";

const SWITCHES = [
  ["onlyFitting", Dumbbell],
  ["hasVideo", Video],
  ["noBench", PersonStanding],
  ["customOnly", UserRound],
] as const;

interface ExerciseFiltersProps {
  filter: ExerciseFilter;
  onChange: Dispatch<SetStateAction<ExerciseFilter>>;
}

export function ExerciseFilters({
  filter: { query, ...chosen },
  onChange,
}: ExerciseFiltersProps): ReactElement {
  const { t } = useTranslation("exercise");
  const { buildIndex } = useAppSelector(selectExerciseSearch);
  return (
    <View style={styles.filters}>
      <SearchField
        label={t("search")}
        value={query}
        maxLength={80}
        // The keyboard's animation hides this work.
        onFocus={buildIndex}
        onChangeText={(typed) => onChange({ ...chosen, query: typed })}
      />
      <FilterChips {...chosen} onChange={onChange} />
    </View>
  );
}

const FilterChips = memo(function FilterChips({
  onChange,
  ...chosen
}: Omit<ExerciseFilter, "query"> &
  Pick<ExerciseFiltersProps, "onChange">): ReactElement {
  const { t } = useTranslation("exercise");
  const choose = (patch: Partial<ExerciseFilter>): void =>
    onChange((filter) => ({ ...filter, ...patch }));
  return (
    <View>
      <MuscleGroupFilter
        value={chosen.muscleGroup}
        onChange={(muscleGroup) => choose({ muscleGroup })}
      />
      <ChipRow>
        <EquipmentFilterChip
          value={chosen.equipment}
          onChange={(equipment) =>
            choose({
              equipment,
              noBench: chosen.noBench && equipment !== "bench",
            })
          }
        />
        {SWITCHES.map(([name, icon]) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`filter.${name}`)}
            icon={chosen[name] ? Check : icon}
            selected={chosen[name]}
            onPress={() => choose({ [name]: !chosen[name] })}
          />
        ))}
      </ChipRow>
    </View>
  );
});

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingHorizontal: space.gutter },
});
