import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FoldVertical from "lucide-react-native/icons/fold-vertical";
import UnfoldVertical from "lucide-react-native/icons/unfold-vertical";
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
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { addDays } from "../../../training/dates";
import type { CalendarUnit } from "../../../training/history/calendar";
import {
  getMonthRange,
  type DateRange,
} from "../../../training/history/trends";
import type { LocalDay } from "../../../training/types";

function getYear(day: LocalDay): number {
  return Number(day.slice(0, 4));
}

interface CalendarHeaderProps {
  /** Its month is the title. */
  shownDay: LocalDay;
  unit: CalendarUnit;
  dateRange: DateRange;
  /** The years on offer. Nothing after its end can be shown. */
  reach: DateRange;
  onShow: (day: LocalDay) => void;
  onToggleUnit: () => void;
}

export function CalendarHeader({
  shownDay,
  unit,
  dateRange,
  reach,
  onShow,
  onToggleUnit,
}: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation("journal");
  const format = useFormat();
  const [showsYears, setShowsYears] = useState(false);
  const years = Array.from(
    { length: Math.max(2, getYear(reach.to) - getYear(reach.from) + 1) },
    (_, back) => getYear(reach.to) - back,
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
          <Text
            variant="label"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.name}
          >
            {format.day(shownDay, "monthYear")}
          </Text>
          <Icon icon={ChevronDown} tone="muted" size={16} />
        </Touchable>
        <IconButton
          isRepeatable
          icon={ChevronLeft}
          label={t(`calendar.${unit}.previous`)}
          variant="plain"
          onPress={() => onShow(addDays(dateRange.from, -1))}
        />
        <IconButton
          isRepeatable
          icon={ChevronRight}
          label={t(`calendar.${unit}.next`)}
          variant="plain"
          disabled={dateRange.to >= reach.to}
          onPress={() => onShow(addDays(dateRange.to, 1))}
        />
        <IconButton
          guardsOnlyItself
          icon={unit === "week" ? UnfoldVertical : FoldVertical}
          label={t(`calendar.${unit}.toggle`)}
          variant="plain"
          onPress={onToggleUnit}
        />
      </View>
      {showsYears && (
        <ChipRow wrap>
          {years.map((year) => (
            <Chip
              key={year}
              label={String(year)}
              selected={year === getYear(shownDay)}
              onPress={() => {
                onShow(`${year}${getMonthRange(shownDay).from.slice(4)}`);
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
