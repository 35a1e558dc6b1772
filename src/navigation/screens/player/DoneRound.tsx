import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { addRound } from "../../../store/workout/planThunks";
import { selectIsFreshRecord } from "../../../store/workout/selectors";
import {
  getToneFill,
  MINIMAL_FONT_SCALE,
  radius,
  space,
  useTheme,
} from "../../../theme";
import { getMeasure } from "../../../training/measures";
import type { LoggedSet } from "../../../training/types";
import { AddButton } from "./AddButton";

/** More sets than this leave no room for their weights. */
const MAX_WIDE_SET_COUNT = 2;

interface RoundSetProps {
  set: LoggedSet;
  showsWeight: boolean;
  onEdit: (set: LoggedSet) => void;
}

function RoundSet({ set, showsWeight, onEdit }: RoundSetProps): ReactElement {
  const { t } = useTranslation(["player", "activeSet"]);
  const { colors } = useTheme();
  const format = useFormat();
  const { name, loadType } = useAppSelector(selectExerciseGetter)(
    set.exerciseId,
  );
  const isRecord = useAppSelector((state) =>
    selectIsFreshRecord(state, set.id),
  );
  const lift = format.set(set, loadType);
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MINIMAL_FONT_SCALE,
  };
  return (
    <Touchable
      testID="done-set"
      aria-label={`${name}, ${t("editSet", { number: set.setNo, lift })}`}
      style={[
        styles.set,
        { backgroundColor: getToneFill(colors, isRecord ? "record" : "ink") },
      ]}
      onPress={() => onEdit(set)}
    >
      <Text variant="labelSmall" {...textProps}>
        {showsWeight ? lift : format.amount(getMeasure(set))}
      </Text>
      <Text variant="tiny" {...textProps}>
        {set.kind === "drop" ? t("activeSet:kind.drop") : name}
      </Text>
    </Touchable>
  );
}

interface DoneRoundProps {
  sets: readonly LoggedSet[];
  onEdit: (set: LoggedSet) => void;
}

/** The sets of a superset's latest round, during the rest after it. Tapping one corrects or undoes it. */
export function DoneRound({ sets, onEdit }: DoneRoundProps): ReactElement {
  const { t } = useTranslation("activeSet");
  return (
    <View style={styles.line}>
      {sets.map((set) => (
        <RoundSet
          key={set.id}
          set={set}
          showsWeight={sets.length <= MAX_WIDE_SET_COUNT}
          onEdit={onEdit}
        />
      ))}
      <AddButton label={t("addRound")} thunk={addRound()} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  set: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
  },
});
