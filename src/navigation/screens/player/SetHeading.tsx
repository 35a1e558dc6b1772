import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, IconButton, Text } from "../../../components";
import { useStateWhileVisible } from "../../../hooks/useStateWhileVisible";
import type { SetToDo } from "../../../store/workout/selectors";
import { space } from "../../../theme";
import type { Plan } from "../../../training/types";
import { LiveSwapSheet } from "./LiveSwapSheet";

/** A longer name is set smaller, to leave the picture its room. */
const LONG_NAME = 18;

export function SetHeading({
  plan,
  set,
}: {
  plan: Plan;
  set: SetToDo;
}): ReactElement {
  const { t } = useTranslation("player");
  const [isSwapping, setIsSwapping] = useStateWhileVisible<boolean>(false);
  const { exercise, number, count } = set;
  return (
    <>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text
            role="heading"
            variant={exercise.name.length > LONG_NAME ? "heading" : "cardTitle"}
            numberOfLines={2}
          >
            {exercise.name}
          </Text>
          <View style={[styles.line, styles.position]}>
            <Text variant="heading" tone="muted">
              {t("setOf", { number, total: count })}
            </Text>
            {number === count && (
              <Badge
                icon={Flag}
                label={t(set.isLastOfWorkout ? "finalSet" : "lastSet")}
              />
            )}
          </View>
        </View>
        <IconButton
          icon={ArrowLeftRight}
          label={t("swapExercise", { name: exercise.name })}
          onPress={() => setIsSwapping(true)}
        />
      </View>
      {isSwapping && (
        <LiveSwapSheet
          plan={plan}
          item={set.item}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", columnGap: space.sm },
  words: { flex: 1 },
  position: { flexWrap: "wrap", minHeight: 26 },
});
