import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Chip,
  ChipRow,
  Icon,
  IconButton,
  Text,
  Touchable,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { addDays } from "../../../training/dates";
import type { DaySpan } from "../../../training/trends";
import type { LocalDay } from "../../../training/types";

function yearOf(day: LocalDay): number {
  return Number(day.slice(0, 4));
}

interface MonthHeaderProps {
  month: DaySpan;
  /** The years on offer. Nothing after its end can be shown. */
  reach: DaySpan;
  onShow: (dayInMonth: LocalDay) => void;
}

export function MonthHeader({
  month,
  reach,
  onShow,
}: MonthHeaderProps): ReactElement {
  const { t } = useTranslation("journal");
  const format = useFormat();
  const [showsYears, setShowsYears] = useState(false);
  const years = Array.from(
    { length: Math.max(2, yearOf(reach.to) - yearOf(reach.from) + 1) },
    (_, back) => yearOf(reach.to) - back,
  );

  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <Touchable
          testID="calendar-month"
          aria-expanded={showsYears}
          onPress={() => setShowsYears(!showsYears)}
          style={[styles.line, styles.title]}
        >
          <Text variant="heading" style={styles.name}>
            {format.day(month.from, "monthYear")}
          </Text>
          <Icon icon={ChevronDown} tone="muted" size={16} />
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          label={t("calendar.previous")}
          variant="plain"
          onPress={() => onShow(addDays(month.from, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t("calendar.next")}
          variant="plain"
          disabled={month.to >= reach.to}
          onPress={() => onShow(addDays(month.to, 1))}
        />
      </View>
      {showsYears && (
        <ChipRow wrap>
          {years.map((year) => (
            <Chip
              key={year}
              label={String(year)}
              selected={year === yearOf(month.from)}
              onPress={() => {
                onShow(`${year}${month.from.slice(4)}`);
                setShowsYears(false);
              }}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.md },
  line: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, gap: space.xs },
  name: { flexShrink: 1 },
});
