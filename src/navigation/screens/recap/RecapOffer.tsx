import { useNavigation } from "@react-navigation/native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Icon, IconButton, Text, Touchable } from "../../../components";
import { useCurrentWeek } from "../../../hooks/useCurrentWeek";
import { useFormat } from "../../../hooks/useFormat";
import { usePeriodTotalsQuery } from "../../../store/history/progressReads";
import { space } from "../../../theme";
import { addDays } from "../../../training/dates";
import { getWorkMetric } from "../../../training/history/trends";
import { preventLineBreaks } from "../../../utils/text";
import { formatWork } from "../progress/wording";
import { useProfileEditor } from "../settings/useProfileEditor";

/** Offers last week's recap until it is opened or dismissed. A week without workouts has none. */
export function RecapOffer(): ReactNode {
  const { t } = useTranslation(["recap", "common"]);
  const format = useFormat();
  const navigation = useNavigation();
  const { profile, change } = useProfileEditor();
  const from = addDays(useCurrentWeek(), -7);
  const isSeen = profile.seenRecapWeek === from;
  const { currentData: totals } = usePeriodTotalsQuery(
    { from, to: addDays(from, 6) },
    { skip: isSeen },
  );
  if (isSeen || !totals?.workoutCount) return null;
  const metric = getWorkMetric([totals]);

  function markSeen(): void {
    void change({ seenRecapWeek: from });
  }

  function openRecap(): void {
    navigation.navigate("Recap", { period: "week", day: from });
    markSeen();
  }

  return (
    <Card padded={false} style={styles.card}>
      <Touchable testID="recap-offer" onPress={openRecap} style={styles.link}>
        <Icon icon={CalendarCheck} size={22} />
        <View style={styles.text}>
          <Text variant="labelSmall">{t("offer")}</Text>
          <Text variant="caption" tone="muted">
            {`${t("common:workoutCount", { count: totals.workoutCount })} · ${preventLineBreaks(formatWork(metric, totals[metric], format))}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        testID="dismiss-recap"
        icon={X}
        variant="plain"
        tone="muted"
        label={t("common:dismiss")}
        onPress={markSeen}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: space.sm },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    paddingRight: 0,
  },
  text: { flex: 1, gap: space.xxs },
});
