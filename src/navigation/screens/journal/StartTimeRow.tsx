import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, TimePicker } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { HOUR, MINUTE } from "../../../training/dates";

interface StartTimeRowProps {
  /** Hours after local midnight, with the minutes as a fraction. */
  value: number;
  onChange: (hour: number) => void;
}

export function StartTimeRow({
  value,
  onChange,
}: StartTimeRowProps): ReactElement {
  const { t } = useTranslation("journal");
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const minuteOfDay = Math.floor(Math.round(value * HOUR) / MINUTE);
  return (
    <>
      <Row
        icon={Clock}
        label={t("past.hour")}
        value={format.time(minuteOfDay * MINUTE, 0)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={t("past.hour")}
          value={minuteOfDay}
          onPick={(picked) => onChange(picked / 60)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
