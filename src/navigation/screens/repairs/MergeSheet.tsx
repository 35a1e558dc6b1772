import { StackActions, useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../../catalog/types";
import { Banner, Button, Group, Row, Sheet } from "../../../components";
import type { ExerciseSummary } from "../../../db/history/mergeExercises";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { useMergeSummaryQuery } from "../../../store/repairs/reads";
import { selectMergeConflict } from "../../../store/repairs/selectors";
import { mergeCustomExercise } from "../../../store/repairs/thunks";
import { ReadFailure } from "../progress/ReadFailure";
import { useRepair } from "./useRepair";

interface MergeSheetProps {
  source: Exercise;
  target: Exercise;
  onClose: () => void;
}

export function MergeSheet({
  source,
  target,
  onClose,
}: MergeSheetProps): ReactElement {
  const { t } = useTranslation("repairs");
  const navigation = useNavigation();
  const { runRepair, isBusy } = useRepair();
  const sourceRead = useMergeSummaryQuery(source.id);
  const targetRead = useMergeSummaryQuery(target.id);
  const conflict = useAppSelector(
    (state) =>
      sourceRead.data &&
      selectMergeConflict(state, source.id, target.id, sourceRead.data),
  );

  async function mergeAndOpenTarget(): Promise<void> {
    const message = t("merge.done", { target: target.name });
    if (await runRepair(mergeCustomExercise(source.id, target.id), message))
      navigation.dispatch(
        StackActions.replace("ExerciseDetail", { exerciseId: target.id }),
      );
  }

  return (
    <Sheet
      testID="merge-sheet"
      title={t("merge.title")}
      subtitle={`${source.name} → ${target.name}`}
      onClose={onClose}
      footer={
        <Button
          testID="confirm-merge"
          label={t("merge.confirm")}
          disabled={conflict !== null}
          busy={isBusy}
          onPress={() => void mergeAndOpenTarget()}
        />
      }
    >
      <ReadFailure of={sourceRead.isError ? sourceRead : targetRead} />
      {conflict && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t(`merge.conflict.${conflict}`)}
        />
      )}
      {!conflict && sourceRead.data && targetRead.data && (
        <MergeEffects
          source={{ ...source, ...sourceRead.data }}
          target={{ ...target, ...targetRead.data }}
        />
      )}
    </Sheet>
  );
}

function MergeEffects({
  source,
  target,
}: Record<"source" | "target", Exercise & ExerciseSummary>): ReactElement {
  const { t } = useTranslation(["repairs", "common"]);
  const format = useFormat();
  const { loadType } = target;
  const hasLoad = source.maxWeightKg > 0 && loadType !== "assisted";
  const formatLoad = (weightKg: number): string =>
    format.load(weightKg, loadType);
  const maxLoadBefore =
    target.setCount > 0 ? formatLoad(target.maxWeightKg) : "–";
  const maxLoadAfter = formatLoad(
    Math.max(source.maxWeightKg, target.maxWeightKg),
  );
  return (
    <>
      {hasLoad && source.loadType !== loadType && (
        <Banner
          tone="record"
          icon={CircleAlert}
          message={t(`merge.load.${loadType}`, {
            weight: format.weight(source.maxWeightKg),
          })}
        />
      )}
      {source.setCount > 0 && source.perSide !== target.perSide && (
        <Banner
          tone="record"
          icon={CircleAlert}
          message={t(target.perSide ? "merge.perSide" : "merge.notPerSide")}
        />
      )}
      <Group
        title={target.name}
        footnote={t("merge.scope", { source: source.name })}
      >
        <Row
          label={t("common:sets")}
          value={`${format.number(target.setCount)} → ${format.number(target.setCount + source.setCount)}`}
        />
        {hasLoad && maxLoadAfter !== maxLoadBefore && (
          <Row
            label={t("heaviest")}
            value={`${maxLoadBefore} → ${maxLoadAfter}`}
          />
        )}
      </Group>
    </>
  );
}
