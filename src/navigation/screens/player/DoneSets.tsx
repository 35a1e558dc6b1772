import Bluetooth from "lucide-react-native/icons/bluetooth";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import { useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, IconButton, Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { addSet } from "../../../store/workout/planThunks";
import { selectFreshRecord } from "../../../store/workout/selectors";
import { radius, space, stroke, toneFill, useTheme } from "../../../theme";
import { setsOf } from "../../../training/plan";
import type { LiveWorkout, LoggedSet, PlanItem } from "../../../training/types";

const SOURCE_ICONS = {
  manual: Check,
  sensor: Bluetooth,
  sensor_edited: Pencil,
};

function DoneSet({
  set,
  onPress,
}: {
  set: LoggedSet;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation(["player", "sets"]);
  const { colors } = useTheme();
  const lift = useFormat().set(set);
  const isRecord = useAppSelector(
    (state) => selectFreshRecord(state)?.setId === set.id,
  );
  return (
    <Touchable
      testID="done-set"
      aria-label={`${t("editSet", { number: set.setNo, lift })}, ${t(`sets:source.${set.source}`)}`}
      style={[
        styles.set,
        { backgroundColor: toneFill(colors, isRecord ? "record" : "ink") },
      ]}
      onPress={onPress}
    >
      <Icon icon={SOURCE_ICONS[set.source]} tone="live" size={14} bold />
      <Text variant="captionStrong">{lift}</Text>
      {isRecord && <Icon icon={Star} tone="record" size={13} filled />}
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
  const scroller = useRef<ScrollView>(null);
  return (
    <View style={styles.line}>
      {leading}
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.sets}
        onContentSizeChange={() =>
          scroller.current?.scrollToEnd({ animated: false })
        }
      >
        {setsOf(item, live.sets).map((set) => (
          <DoneSet key={set.id} set={set} onPress={() => onEdit(set)} />
        ))}
      </ScrollView>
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
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  sets: { gap: 6 },
  set: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.row,
  },
  add: {
    borderRadius: radius.row,
    borderStyle: "dashed",
    borderWidth: stroke.outline,
  },
});
