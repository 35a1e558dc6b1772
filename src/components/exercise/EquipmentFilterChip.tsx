import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { EQUIPMENT_FILTERS, type EquipmentFilter } from "../../catalog/search";
import { Chip } from "../Chip";
import { Group } from "../Group";
import { Sheet } from "../overlays/Sheet";
import { TickRow } from "../Row";

interface EquipmentFilterChipProps {
  /** Null selects all equipment. */
  value: EquipmentFilter | null;
  onChange: (equipment: EquipmentFilter | null) => void;
}

export function EquipmentFilterChip({
  value,
  onChange,
}: EquipmentFilterChipProps): ReactElement {
  const { t } = useTranslation(["exercise", "common"]);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    // On iOS the search field would keep the focus under the sheet.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        role="button"
        label={t(value ? `common:equipment.${value}` : "filter.equipment")}
        trailingIcon={ChevronDown}
        selected={value !== null}
        onPress={openSheet}
      />
      <Sheet
        visible={isOpen}
        title={t("filter.equipment")}
        onClose={() => setIsOpen(false)}
      >
        <Group>
          {[null, ...EQUIPMENT_FILTERS].map((option) => (
            <TickRow
              key={option ?? "all"}
              label={t(option ? `common:equipment.${option}` : "common:all")}
              selected={option === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option);
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
