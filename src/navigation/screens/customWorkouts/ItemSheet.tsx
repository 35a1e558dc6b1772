import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  CountStepper,
  FooterTray,
  Group,
  Row,
  Sheet,
} from "../../../components";
import { SwapSheet } from "../../../components/exercise";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { TARGET_SETS } from "../../../training/limits";
import {
  areStraightSets,
  patchSets,
  resizeSets,
} from "../../../training/templates/itemEdits";
import { moveItem } from "../../../training/templates/supersets";
import { swapItemExercise } from "../../../training/templates/templates";
import type { TemplateItem } from "../../../training/types";
import { RestRow, SupersetRow, type ArrangementProps } from "./ArrangementRows";
import { PositionRow } from "./Reordering";
import { SetList } from "./SetList";
import { TargetFields } from "./TargetFields";
import { TrainerRow } from "./TrainerRow";

interface ItemSheetProps extends ArrangementProps {
  onRemove: () => void;
  onClose: () => void;
}

export function ItemSheet({
  items,
  item,
  onChange,
  onRemove,
  onClose,
}: ItemSheetProps): ReactElement {
  const { t } = useTranslation(["customWorkouts", "common"]);
  const exercise = useAppSelector(selectExerciseGetter)(item.exerciseId);
  const [listsSets, setListsSets] = useState(!areStraightSets(item.sets));
  const [isSwapping, setIsSwapping] = useState(false);
  const [firstSet] = item.sets;

  function changeItem(changedItem: TemplateItem): void {
    const { id } = item;
    onChange(
      items.map((other) => (other === item ? { ...changedItem, id } : other)),
    );
  }

  return (
    <Sheet
      title={exercise.name}
      onClose={onClose}
      footer={
        <FooterTray
          secondary={{
            label: t("common:remove"),
            variant: "dangerPlain",
            onPress: onRemove,
          }}
          primary={{ label: t("common:done"), onPress: onClose }}
        />
      }
    >
      {listsSets || !firstSet ? (
        <SetList item={item} exercise={exercise} onChange={changeItem} />
      ) : (
        <>
          <CountStepper
            label={t("common:sets")}
            range={TARGET_SETS}
            value={item.sets.length}
            onChange={(setCount) => changeItem(resizeSets(item, setCount))}
          />
          <TargetFields
            exercise={exercise}
            range={firstSet.range}
            weightKg={item.weightMode === "relative" ? null : firstSet.weightKg}
            onRangeChange={(range) => changeItem(patchSets(item, { range }))}
            onWeightChange={(weightKg) =>
              changeItem(patchSets(item, { weightKg }))
            }
          />
        </>
      )}
      <Group>
        <TrainerRow item={item} onChange={changeItem} />
        {!listsSets && (
          <Row
            icon={SlidersHorizontal}
            label={t("editSets")}
            hint={t("editSetsHint")}
            onPress={() => setListsSets(true)}
          />
        )}
      </Group>
      <Group>
        <RestRow items={items} item={item} onChange={onChange} />
        <SupersetRow items={items} item={item} onChange={onChange} />
        <Row
          icon={ArrowLeftRight}
          label={t("swap")}
          onPress={() => setIsSwapping(true)}
        />
        <PositionRow
          items={items}
          item={item}
          getMovedItems={(direction) => moveItem(items, item, direction)}
          onReorder={onChange}
        />
      </Group>
      <SwapSheet
        exercise={isSwapping ? exercise : null}
        onPick={(replacement) => {
          changeItem(swapItemExercise(item, replacement));
          setIsSwapping(false);
        }}
        onClose={() => setIsSwapping(false)}
      />
    </Sheet>
  );
}
