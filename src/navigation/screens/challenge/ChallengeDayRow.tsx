import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ChallengeDay } from "../../../catalog/types";
import { Icon, NumberBadge, Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { selectDayMinutes } from "../../../store/challenge/selectors";
import { useAppSelector } from "../../../store/hooks";
import { space } from "../../../theme";
import type { DayState } from "../../../training/challenge";
import type { ChallengeResult } from "../../../training/types";
import { preventLineBreaks } from "../../../utils/text";

const MARKS = {
  locked: { icon: Lock, tone: "faint", size: 18 },
  available: { icon: CirclePlay, tone: "ink", size: 26 },
  done: { icon: CircleCheck, tone: "live", size: 22 },
} as const;

interface ChallengeDayRowProps {
  entry: ChallengeDay;
  state: DayState;
  result: ChallengeResult | undefined;
}

export function ChallengeDayRow({
  entry,
  state,
  result,
}: ChallengeDayRowProps): ReactElement {
  const { t } = useTranslation(["common", "challenge"]);
  const navigation = useNavigation();
  const format = useFormat();
  const { day } = entry;
  const minutes = useAppSelector((root) => selectDayMinutes(root, day));
  const title = entry.title[format.language];
  const facts = result
    ? [
        format.day(result.localDay, "short"),
        t("setCount", { count: result.setCount }),
        format.volume(result.volumeKg),
      ]
    : [
        t("minutes", { minutes }),
        t("exerciseCount", { count: entry.items.length }),
      ];
  return (
    <Touchable
      testID={`challenge-day-${day}`}
      aria-label={[
        t("challenge:day", { day }),
        title,
        ...facts,
        t(`challenge:state.${state}`),
      ].join(", ")}
      style={styles.row}
      onPress={() =>
        navigation.navigate("Preview", { source: { kind: "challenge", day } })
      }
    >
      <NumberBadge value={day} inverted={state === "available"} />
      <View style={styles.words}>
        <Text
          variant={state === "available" ? "label" : "row"}
          tone={state === "locked" ? "muted" : "ink"}
        >
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.map(preventLineBreaks).join(" · ")}
        </Text>
      </View>
      <View style={styles.mark}>
        <Icon {...MARKS[state]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  mark: { width: 26, alignItems: "center" },
});
