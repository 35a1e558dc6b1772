import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Card,
  Chip,
  ChipRow,
  Icon,
  Text,
  Touchable,
} from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { SetRow } from "../../../components/workout/SetRow";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import type { AppThunk } from "../../../store/types";
import {
  addSet,
  jumpToExercise,
  skipExercise,
} from "../../../store/workout/planThunks";
import { LIMITED_FONT_SCALE, radius, space, useTheme } from "../../../theme";
import { plannedSets, setsLeft, setsOf } from "../../../training/plan";
import type { LiveWorkout, LoggedSet, PlanItem } from "../../../training/types";
import { LiveSetEditor } from "./LiveSetEditor";
import { LiveSwapSheet } from "./LiveSwapSheet";

interface OverviewItemProps {
  live: LiveWorkout;
  item: PlanItem;
  isOpen: boolean;
  onToggle: () => void;
  /** The Player now stands at another set. */
  onMoved: () => void;
}

export function OverviewItem({
  live,
  item,
  isOpen,
  onToggle,
  onMoved,
}: OverviewItemProps): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const write = useWrite();
  const exercise = useAppSelector(selectExerciseOf)(item.exerciseId);
  const [edited, setEdited] = useState<LoggedSet | null>(null);
  const [isSwapping, setIsSwapping] = useState(false);
  const sets = setsOf(item, live.sets);
  const isCurrent = item.id === live.plan.currentItemId;
  const hasSetsLeft = setsLeft(item, live.sets) > 0;

  async function move(
    step: AppThunk,
    movesPlayer: boolean = true,
  ): Promise<void> {
    if ((await write(step)) && movesPlayer) onMoved();
  }

  return (
    <Card
      testID="overview-item"
      padded={false}
      style={[styles.card, isCurrent && { borderColor: colors.ink }]}
    >
      <Touchable aria-expanded={isOpen} style={styles.head} onPress={onToggle}>
        <ExerciseThumbnail exercise={exercise} size={48} />
        <View style={styles.words}>
          <Text variant="labelSmall" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {exercise.name}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t("setsDone", { done: sets.length, total: plannedSets(item) })}
            {item.skippedSets > 0 &&
              ` · ${t("setsSkipped", { count: item.skippedSets })}`}
          </Text>
        </View>
        {!hasSetsLeft && sets.length > 0 && (
          <Icon icon={CircleCheck} tone="live" />
        )}
        <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" size={18} />
      </Touchable>
      {isOpen && (
        <View style={styles.details}>
          {sets.map((set) => (
            <SetRow key={set.id} set={set} onPress={() => setEdited(set)} />
          ))}
          <ChipRow wrap>
            {!isCurrent && (hasSetsLeft || item.skippedSets > 0) && (
              <Chip
                role="button"
                selected
                icon={Play}
                label={t("jumpTo")}
                onPress={() => void move(jumpToExercise(item.id))}
              />
            )}
            <Chip
              role="button"
              icon={Plus}
              label={t("addSet")}
              onPress={() => void move(addSet(item.id), !hasSetsLeft)}
            />
            {hasSetsLeft && (
              <>
                <Chip
                  role="button"
                  icon={ArrowLeftRight}
                  label={t("swap")}
                  onPress={() => setIsSwapping(true)}
                />
                <Chip
                  role="button"
                  icon={SkipForward}
                  label={t("skipExercise")}
                  onPress={() => void move(skipExercise(item.id), isCurrent)}
                />
              </>
            )}
          </ChipRow>
        </View>
      )}
      {edited && <LiveSetEditor set={edited} onClose={() => setEdited(null)} />}
      {isSwapping && (
        <LiveSwapSheet
          plan={live.plan}
          item={item}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.tray },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
  },
  words: { flex: 1 },
  details: { gap: 6, paddingHorizontal: space.md, paddingBottom: space.sm },
});
