import Link from "lucide-react-native/icons/link";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RestLengthControl, SwitchRow } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import {
  selectExerciseGetter,
  selectProfile,
} from "../../../store/profile/selectors";
import { space } from "../../../theme";
import {
  getGroup,
  pairWithNext,
  setGroupRest,
  unpairFromNext,
} from "../../../training/templates/supersets";
import {
  isSameSuperset,
  MAX_SUPERSET_SIZE,
} from "../../../training/workout/setOrder";
import type { FormItem } from "./useTemplateForm";

/** These rows go in a `Group`, and may change the neighbors of `item` too. */
export interface ArrangementProps {
  items: FormItem[];
  item: FormItem;
  onChange: (items: FormItem[]) => void;
}

export function RestRow({
  items,
  item,
  onChange,
}: ArrangementProps): ReactElement {
  const { t } = useTranslation("customWorkouts");
  const format = useFormat();
  const { restDefaultSec } = useAppSelector(selectProfile);

  function changeRest(restSec: number | null): void {
    onChange(setGroupRest(items, item, restSec));
  }

  function getHint(): string {
    if (item.restSec === null)
      return t("rest.default", { length: format.clock(restDefaultSec) });
    return t(
      getGroup(items, item).length === 1 ? "rest.perSet" : "rest.perRound",
    );
  }

  return (
    <>
      <SwitchRow
        icon={Timer}
        label={t("rest.label")}
        hint={getHint()}
        value={item.restSec !== null}
        onChange={(isOn) => changeRest(isOn ? restDefaultSec : null)}
      />
      {item.restSec !== null && (
        <View style={styles.restLength}>
          <RestLengthControl value={item.restSec} onChange={changeRest} />
        </View>
      )}
    </>
  );
}

export function SupersetRow({
  items,
  item,
  onChange,
}: ArrangementProps): ReactNode {
  const { t } = useTranslation("customWorkouts");
  const getExercise = useAppSelector(selectExerciseGetter);
  const nextItem = items[items.indexOf(item) + 1];
  if (!nextItem) return null;
  const isPaired = isSameSuperset(item, nextItem);
  const toggledItems = isPaired
    ? unpairFromNext(items, item)
    : pairWithNext(items, item);
  return (
    <SwitchRow
      icon={Link}
      label={t("superset.pair")}
      hint={
        toggledItems
          ? getExercise(nextItem.exerciseId).name
          : t("superset.limit", { limit: MAX_SUPERSET_SIZE })
      }
      value={isPaired}
      disabled={!toggledItems}
      onChange={() => toggledItems && onChange(toggledItems)}
    />
  );
}

const styles = StyleSheet.create({
  restLength: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
