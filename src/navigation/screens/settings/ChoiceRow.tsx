import type { ReactElement } from "react";
import { Group, Sheet, TickRow, type IconShape } from "../../../components";
import { SheetRow } from "./SheetRow";

interface ChoiceRowProps<Value> {
  label: string;
  icon: IconShape;
  options: readonly { value: Value; label: string; hint?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice, and offers the others in a sheet. */
export function ChoiceRow<Value>({
  label,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <SheetRow
      label={label}
      icon={icon}
      value={options.find((option) => option.value === value)?.label}
    >
      {(close) => (
        <Sheet title={label} onClose={close}>
          <Group>
            {options.map((option) => (
              <TickRow
                key={option.label}
                label={option.label}
                hint={option.hint}
                selected={option.value === value}
                onPress={() => {
                  close();
                  onChange(option.value);
                }}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </SheetRow>
  );
}
