import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow, Field, SegmentedControl } from "../../../components";
import {
  BENCH_KINDS,
  DUMBBELL_COUNTS,
  EXTRA_EQUIPMENT,
  SPARED_AREAS,
  WORKOUT_MINUTES_OPTIONS,
} from "../../../training/equipment/restrictions";
import { toggleElement } from "../../../utils/collections";
import type { ProfileEditor } from "./useProfileEditor";

export function EquipmentFields({
  profile,
  change,
}: ProfileEditor): ReactElement {
  const { t } = useTranslation(["equipment", "common"]);
  return (
    <>
      <SingleChoiceField
        label={t("dumbbells.label")}
        options={DUMBBELL_COUNTS}
        getLabel={(count) => t(`dumbbells.${count}`)}
        value={profile.dumbbellCount}
        onChange={(dumbbellCount) => change({ dumbbellCount })}
      />
      <SingleChoiceField
        label={t("common:equipment.bench")}
        options={BENCH_KINDS}
        getLabel={(kind) => t(`bench.${kind}`)}
        value={profile.bench}
        onChange={(bench) => change({ bench })}
      />
      <MultipleChoiceField
        label={t("extras.label")}
        hint={t("extras.hint")}
        options={EXTRA_EQUIPMENT}
        getLabel={(item) => t(`common:equipment.${item}`)}
        value={profile.extraEquipment}
        onChange={(extraEquipment) => change({ extraEquipment })}
      />
      <SingleChoiceField
        label={t("minutes.label")}
        options={[...WORKOUT_MINUTES_OPTIONS, "any" as const]}
        getLabel={(minutes) =>
          minutes === "any" ? t("minutes.any") : String(minutes)
        }
        value={profile.workoutMinutes ?? "any"}
        onChange={(minutes) =>
          change({ workoutMinutes: minutes === "any" ? null : minutes })
        }
      />
      <MultipleChoiceField
        label={t("spare.label")}
        hint={t("spare.hint")}
        options={SPARED_AREAS}
        getLabel={(area) => t(`area.${area}`)}
        value={profile.sparedAreas}
        onChange={(sparedAreas) => change({ sparedAreas })}
      />
    </>
  );
}

interface ChoiceFieldProps<Option, Value> {
  label: string;
  hint?: string;
  options: readonly Option[];
  getLabel: (option: Option) => string;
  value: Value;
  onChange: (value: Value) => void;
}

function SingleChoiceField<Option extends string | number>({
  options,
  getLabel,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Option, Option>): ReactElement {
  return (
    <Field {...field}>
      <SegmentedControl
        label={field.label}
        options={options.map((option) => ({
          value: option,
          label: getLabel(option),
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

function MultipleChoiceField<Option extends string>({
  options,
  getLabel,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Option, Option[]>): ReactElement {
  return (
    <Field {...field}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={getLabel(option)}
            icon={value.includes(option) ? Check : Plus}
            selected={value.includes(option)}
            onPress={() => onChange(toggleElement(value, option))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
