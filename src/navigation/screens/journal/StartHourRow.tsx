import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Chip, ChipRow, Row, Sheet } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { HOUR } from "../../../training/dates";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
/** Above this scale "10:00 AM" is wider than a third of the sheet. */
const THREE_COLUMN_MAX_FONT_SCALE = 1.1;

interface StartHourRowProps {
  /** From 0 to 23, in local time. */
  value: number;
  onChange: (hour: number) => void;
}

export function StartHourRow({
  value,
  onChange,
}: StartHourRowProps): ReactElement {
  const { t } = useTranslation("journal");
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const chipStyle =
    fontScale > THREE_COLUMN_MAX_FONT_SCALE ? styles.half : styles.third;

  function formatHour(hour: number): string {
    return format.time(hour * HOUR, 0);
  }

  return (
    <>
      <Row
        icon={Clock}
        label={t("past.hour")}
        value={formatHour(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("past.hour")} onClose={() => setIsOpen(false)}>
          <ChipRow wrap>
            {HOURS.map((hour) => (
              <Chip
                key={hour}
                label={formatHour(hour)}
                selected={hour === value}
                onPress={() => {
                  onChange(hour);
                  setIsOpen(false);
                }}
                style={chipStyle}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  third: { flexBasis: "30%", flexGrow: 1 },
  half: { flexBasis: "45%", flexGrow: 1 },
});
