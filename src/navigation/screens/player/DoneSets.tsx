import Bluetooth from "lucide-react-native/icons/bluetooth";
import Check from "lucide-react-native/icons/check";
import Flame from "lucide-react-native/icons/flame";
import Pencil from "lucide-react-native/icons/pencil";
import TrendingDown from "lucide-react-native/icons/trending-down";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "../../../components";
import { FadeIn } from "../../../components/Fade";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { addSet } from "../../../store/workout/planThunks";
import { selectIsFreshRecord } from "../../../store/workout/selectors";
import {
  LIMITED_FONT_SCALE,
  radius,
  space,
  getToneFill,
  useTheme,
} from "../../../theme";
import { getMeasure } from "../../../training/measures";
import { getNumberedSets } from "../../../training/workout/setPosition";
import type {
  ActiveWorkout,
  LoggedSet,
  PlanItem,
} from "../../../training/types";
import { AddButton } from "./AddButton";
import { CorrectionButton } from "./followAlong/CorrectionButton";

const SOURCE_ICONS = {
  manual: Check,
  sensor: Bluetooth,
  sensor_edited: Pencil,
};

/** A new set drops into the row from where its fields were. */
const LANDING_DISTANCE = 72;

const KIND_ICONS = { warmup: Flame, working: null, drop: TrendingDown };

function DoneSet({
  set,
  isCompact,
  isLarge,
  onEdit,
}: {
  set: LoggedSet;
  /** Stacks the reps above the weight, in about half the width. */
  isCompact: boolean;
  isLarge: boolean;
  onEdit: (set: LoggedSet) => void;
}): ReactElement {
  const { t } = useTranslation(["player", "sets"]);
  const { colors } = useTheme();
  const format = useFormat();
  const { loadType } = useAppSelector(selectExerciseGetter)(set.exerciseId);
  const lift = format.set(set, loadType);
  const isRecord = useAppSelector((state) =>
    selectIsFreshRecord(state, set.id),
  );
  return (
    <FadeIn
      fromY={-LANDING_DISTANCE}
      style={[isCompact && styles.compactSlot, isLarge && styles.largeSlot]}
    >
      <Touchable
        testID="done-set"
        aria-label={[
          t("editSet", { number: set.setNo, lift }),
          ...(set.kind === "working" ? [] : [t(`sets:kind.${set.kind}`)]),
          t(`sets:source.${set.source}`),
        ].join(", ")}
        style={[
          styles.set,
          isCompact ? styles.compactSet : styles.wideSet,
          { backgroundColor: getToneFill(colors, isRecord ? "record" : "ink") },
        ]}
        onPress={() => onEdit(set)}
      >
        <View style={styles.setLine}>
          {!isLarge && (
            <Icon
              icon={KIND_ICONS[set.kind] ?? SOURCE_ICONS[set.source]}
              tone={isRecord ? "record" : "live"}
              size={13}
              bold
            />
          )}
          <Text
            variant={isLarge ? "figure" : "labelSmall"}
            maxFontSizeMultiplier={isLarge ? 1 : LIMITED_FONT_SCALE}
          >
            {isCompact ? format.amount(getMeasure(set)) : lift}
          </Text>
        </View>
        {isCompact && set.weightKg > 0 && (
          <Text variant="tiny" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {format.load(set.weightKg, loadType)}
          </Text>
        )}
      </Touchable>
    </FadeIn>
  );
}

interface DoneSetsProps {
  activeWorkout: ActiveWorkout;
  item: PlanItem;
  leading?: ReactNode;
  /** Enlarges the last set, and puts − and + for it around the row. */
  correctsLastSet?: boolean;
  onEdit: (set: LoggedSet) => void;
}

/** An exercise's sets so far. Tapping one corrects or undoes it. */
export function DoneSets({
  activeWorkout,
  item,
  leading,
  correctsLastSet,
  onEdit,
}: DoneSetsProps): ReactElement {
  const { t } = useTranslation("player");
  const sets = getNumberedSets(activeWorkout, item.id);
  const correctedSet = correctsLastSet ? sets.at(-1) : undefined;
  return (
    <View style={styles.line}>
      {leading}
      {correctedSet && <CorrectionButton set={correctedSet} direction={-1} />}
      <View style={[styles.sets, correctedSet && styles.centered]}>
        {sets.map((set) => (
          <DoneSet
            key={set.id}
            set={set}
            isCompact={
              sets.length > 1 || set.weightKg === 0 || set === correctedSet
            }
            isLarge={set === correctedSet}
            onEdit={onEdit}
          />
        ))}
      </View>
      {correctedSet ? (
        <CorrectionButton set={correctedSet} direction={1} />
      ) : (
        <AddButton label={t("addSet")} thunk={addSet(item.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  sets: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.xs,
  },
  set: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.row,
  },
  wideSet: { paddingHorizontal: space.md },
  compactSlot: { flexGrow: 1, maxWidth: 76 },
  largeSlot: { maxWidth: 96 },
  centered: { justifyContent: "center" },
  compactSet: { paddingHorizontal: space.xs },
  setLine: { flexDirection: "row", alignItems: "center", gap: 3 },
});
