import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Banner,
  Card,
  CountStepper,
  DatePicker,
  Group,
  Row,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { radius, space } from "../../../theme";
import {
  DURATION_MIN,
  type TimingError,
  type When,
} from "../../../training/history/timing";
import { StartTimeRow } from "./StartTimeRow";

interface WhenFieldsProps {
  when: When;
  error: TimingError | null;
  onChange: (change: Partial<When>) => void;
}

/** A workout's date, start time and duration. */
export function WhenFields({
  when,
  error,
  onChange,
}: WhenFieldsProps): ReactElement {
  const { t } = useTranslation("journal");
  const format = useFormat();
  const today = useToday();
  const [isPickingDate, setIsPickingDate] = useState(false);
  return (
    <>
      <Group>
        <Row
          icon={CalendarDays}
          label={t("date")}
          value={format.day(when.day, "full")}
          onPress={() => setIsPickingDate(true)}
        />
        <StartTimeRow
          value={when.hour}
          onChange={(hour) => onChange({ hour })}
        />
      </Group>
      {error && <Banner tone="danger" message={t(`timingError.${error}`)} />}
      <Card style={styles.duration}>
        <CountStepper
          label={t("past.minutes")}
          range={DURATION_MIN}
          value={Math.round(when.minutes)}
          onChange={(minutes) => onChange({ minutes })}
        />
      </Card>
      {isPickingDate && (
        <DatePicker
          title={t("date")}
          maxDay={today}
          value={when.day}
          onPick={(day) => onChange({ day })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  duration: { paddingVertical: space.sm, borderRadius: radius.tray },
});
