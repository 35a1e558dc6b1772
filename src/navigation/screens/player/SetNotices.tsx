import Link from "lucide-react-native/icons/link";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TimerOff from "lucide-react-native/icons/timer-off";
import TrendingDown from "lucide-react-native/icons/trending-down";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Icon,
  Text,
  type IconShape,
  type TextProps,
} from "../../../components";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectDialInstruction } from "../../../store/workout/dialInstruction";
import {
  selectCountingDraft,
  selectFollowingSet,
  selectSetTimer,
  type UpcomingSet,
} from "../../../store/workout/selectors";
import { LIMITED_FONT_SCALE } from "../../../theme";
import { createSetResult } from "../../../training/measures";
import { usePlayerLayout } from "./usePlayerLayout";

interface NoticeProps extends TextProps {
  icon: IconShape;
  /** Stays whole when the text is shortened. */
  detail?: string;
}

function Notice({ icon, detail, testID, ...text }: NoticeProps): ReactElement {
  const { isTall } = usePlayerLayout();
  const textProps = {
    variant: isTall ? "labelSmall" : "captionStrong",
    tone: text.tone,
    maxFontSizeMultiplier: LIMITED_FONT_SCALE,
  } as const;
  return (
    <View testID={testID} style={styles.row}>
      <Icon icon={icon} tone={text.tone} size={15} bold />
      <Text {...textProps} style={styles.text} {...text} />
      {detail !== undefined && <Text {...textProps}>{detail}</Text>}
    </View>
  );
}

/** Shown inside a superset and before a drop set, where no rest screen announces the next set. */
export function FollowingSetNotice({ set }: { set: UpcomingSet }): ReactNode {
  const { t } = useTranslation("activeSet");
  const format = useFormat();
  const next = useAppSelector(selectFollowingSet);
  if (!next || (!set.round && !next.startsWithoutRest)) return null;

  const isDrop = next.kind === "drop" && next.itemId === set.itemId;
  const name = isDrop ? t("kind.drop") : next.exercise.name;
  const result = createSetResult(next.target, next.weightKg);
  return (
    <Notice
      testID="following-set"
      icon={isDrop ? TrendingDown : Link}
      tone="muted"
      numberOfLines={1}
      detail={
        next.startsWithoutRest
          ? format.set(result, next.exercise.loadType)
          : undefined
      }
    >
      {t(next.startsWithoutRest ? "next" : "nextAfterRest", { name })}
    </Notice>
  );
}

/** A set that follows no rest gets its dial instruction here. With the sensor live, its row gives it. */
export function DialNotice({ set }: { set: UpcomingSet }): ReactNode {
  const { t } = useTranslation("player");
  const format = useFormat();
  const mustTurn = useAppSelector(
    (state) =>
      selectDialInstruction(state) === "turnDial" &&
      !selectCountingDraft(state),
  );
  if (!mustTurn || !set.startsWithoutRest) return null;
  return (
    <Notice testID="dial-advice" icon={RotateCw}>
      {t("turnDial", { weight: format.weight(set.weightKg) })}
    </Notice>
  );
}

export function InterruptionNotice(): ReactNode {
  const { t } = useTranslation("activeSet");
  const wasInterrupted = useAppSelector(
    (state) => selectSetTimer(state)?.status === "interrupted",
  );
  const message = wasInterrupted ? t("timer.interrupted") : null;
  useAnnouncement(message);
  return (
    message !== null && (
      <Notice role="alert" icon={TimerOff}>
        {message}
      </Notice>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
});
