import Bluetooth from "lucide-react-native/icons/bluetooth";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, IconButton, Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { addSet } from "../../../store/workout/planThunks";
import { selectFreshRecord } from "../../../store/workout/selectors";
import {
  LIMITED_FONT_SCALE,
  radius,
  space,
  stroke,
  toneFill,
  useTheme,
} from "../../../theme";
import { setsOf } from "../../../training/plan";
import type { LiveWorkout, LoggedSet, PlanItem } from "../../../training/types";

const SOURCE_ICONS = {
  manual: Check,
  sensor: Bluetooth,
  sensor_edited: Pencil,
};

function DoneSet({
  set,
  isCompact,
  onEdit,
}: {
  set: LoggedSet;
  /** Stacks the reps above the weight, in about half the width. */
  isCompact: boolean;
  onEdit: (set: LoggedSet) => void;
}): ReactElement {
  const { t } = useTranslation(["player", "sets"]);
  const { colors } = useTheme();
  const format = useFormat();
  const lift = format.set(set);
  const isRecord = useAppSelector(
    (state) => selectFreshRecord(state)?.setId === set.id,
  );
  return (
    <Touchable
      testID="done-set"
      aria-label={`${t("editSet", { number: set.setNo, lift })}, ${t(`sets:source.${set.source}`)}`}
      style={[
        styles.set,
        isCompact ? styles.compactSet : styles.wideSet,
        { backgroundColor: toneFill(colors, isRecord ? "record" : "ink") },
      ]}
      onPress={() => onEdit(set)}
    >
      <View style={styles.setLine}>
        <Icon
          icon={SOURCE_ICONS[set.source]}
          tone={isRecord ? "record" : "live"}
          size={13}
          bold
        />
        <Text variant="labelSmall" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {isCompact ? set.reps : lift}
        </Text>
      </View>
      {isCompact && set.weightKg > 0 && (
        <Text variant="tiny" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {format.weight(set.weightKg)}
        </Text>
      )}
    </Touchable>
  );
}

interface DoneSetsProps {
  live: LiveWorkout;
  item: PlanItem;
  leading?: ReactNode;
  onEdit: (set: LoggedSet) => void;
}

/** An exercise's sets so far. Tapping one corrects or undoes it. */
export function DoneSets({
  live,
  item,
  leading,
  onEdit,
}: DoneSetsProps): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const write = useWrite();
  // A new set is added after the rest timer appears, so that it does not delay it.
  const sets = setsOf(item, useDeferredValue(live.sets));
  return (
    <View style={styles.line}>
      {leading}
      <View style={styles.sets}>
        {sets.map((set) => (
          <DoneSet
            key={set.id}
            set={set}
            isCompact={sets.length > 1 || set.weightKg === 0}
            onEdit={onEdit}
          />
        ))}
      </View>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t("addSet")}
        style={[styles.add, { borderColor: colors.outline }]}
        onPress={() => void write(addSet(item.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  sets: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  set: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.row,
  },
  wideSet: { paddingHorizontal: space.md },
  compactSet: { flexGrow: 1, maxWidth: 76, paddingHorizontal: space.xs },
  setLine: { flexDirection: "row", alignItems: "center", gap: 3 },
  add: {
    borderRadius: radius.row,
    borderStyle: "dashed",
    borderWidth: stroke.outline,
  },
});
