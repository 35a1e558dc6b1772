import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useCurrentWeek } from "../../../hooks/useCurrentWeek";
import { useToday } from "../../../hooks/useToday";
import { useRecentTrainingQuery } from "../../../store/home/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectSchedule } from "../../../store/schedule/selectors";
import {
  LIMITED_FONT_SCALE,
  radius,
  space,
  stroke,
  useTheme,
} from "../../../theme";
import { listDays } from "../../../training/dates";
import { isTrainingDay } from "../../../training/schedule/schedule";
import type { LocalDay } from "../../../training/types";

const CIRCLE_SIZE = 36;

interface StripDayProps {
  day: LocalDay;
  isToday: boolean;
  /** A missed training day has no mark. */
  mark: "trained" | "planned" | null;
}

function StripDay({ day, isToday, mark }: StripDayProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const tone = isToday ? "ink" : "muted";
  return (
    <View style={styles.day}>
      <Text
        variant="tiny"
        tone={tone}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {format.day(day, "weekdayInitial")}
      </Text>
      <View
        style={[
          styles.circle,
          mark === "planned" && [
            styles.ring,
            { borderColor: colors.faint, borderStyle: "dashed" },
          ],
          isToday && [
            styles.ring,
            { borderColor: colors.ink, borderStyle: "solid" },
          ],
          mark === "trained" && { backgroundColor: colors.ink },
        ]}
      >
        {mark === "trained" ? (
          <Icon icon={Check} tone="onInk" size={18} bold />
        ) : (
          <Text
            variant={isToday ? "labelSmall" : "bodySmall"}
            tone={mark ? "ink" : tone}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {Number(day.slice(-2))}
          </Text>
        )}
      </View>
    </View>
  );
}

/** This week's workouts and coming training days. Pressing it opens the Journal. */
export function WeekStrip(): ReactElement {
  const { t } = useTranslation("home");
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const days = listDays(useCurrentWeek(), 7);
  const { weekdays } = useAppSelector(selectSchedule);
  const { data } = useRecentTrainingQuery();

  function getMark(day: LocalDay): StripDayProps["mark"] {
    if (data?.workoutDays.includes(day)) return "trained";
    return day >= today && isTrainingDay(weekdays, day) ? "planned" : null;
  }

  const descriptions = days.flatMap((day) => {
    const mark = getMark(day);
    return mark ? t(`strip.${mark}`, { day: format.day(day, "weekday") }) : [];
  });
  return (
    <Touchable
      testID="week-strip"
      aria-label={[t("strip.label"), ...descriptions].join(". ")}
      onPress={() => navigation.navigate("Tabs", { screen: "Journal" })}
      style={styles.strip}
    >
      {days.map((day) => (
        <StripDay
          key={day}
          day={day}
          isToday={day === today}
          mark={getMark(day)}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingBottom: space.xs,
    borderRadius: radius.row,
  },
  day: { alignItems: "center", gap: space.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CIRCLE_SIZE / 2,
    overflow: "hidden",
  },
  ring: { borderWidth: stroke.outline },
});
