import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Group, Row, Sheet, TickRow } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import type { SetResult } from "../../../training/types";
import { findUnpairedSets } from "../../../transfer/import/compareSets";
import {
  RESOLUTIONS,
  type Duplicate,
  type Resolution,
} from "../../../transfer/import/types";
import { groupBy } from "../../../utils/collections";

interface SetGroupProps {
  title: string;
  sets: readonly (SetResult & { name: string })[];
}

function SetGroup({ title, sets }: SetGroupProps): ReactElement | null {
  const format = useFormat();
  if (sets.length === 0) return null;
  return (
    <Group title={title}>
      {[...groupBy(sets, ({ name }) => name)].map(([name, results]) => (
        <Row key={name} label={name} hint={format.sets(results, "external")} />
      ))}
    </Group>
  );
}

interface DuplicateSheetProps {
  duplicate: Duplicate;
  groupSize: number;
  onResolve: (resolution: Resolution) => void;
  onApplyToGroup: () => void;
  onClose: () => void;
}

export function DuplicateSheet({
  duplicate: { read, day, fileSets, stored, hasSameSets, resolution },
  groupSize,
  onResolve,
  onApplyToGroup,
  onClose,
}: DuplicateSheetProps): ReactElement {
  const { t } = useTranslation(["importQuestions", "common"]);
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  const { onlyStored, onlyInFile } = findUnpairedSets(
    stored.currentSets,
    fileSets,
  );
  const options = RESOLUTIONS.filter(
    (option) => option !== "replace" || !hasSameSets || option === resolution,
  );

  return (
    <Sheet
      title={read.name || t("common:workout")}
      subtitle={format.day(day)}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      {!hasSameSets && (
        <>
          <SetGroup
            title={t("duplicates.onlyStored")}
            sets={onlyStored.map((set) => ({
              ...set,
              name: getExercise(set.exerciseId).name,
            }))}
          />
          <SetGroup
            title={t("duplicates.onlyInFile")}
            sets={onlyInFile.map(({ read: set, weightKg }) => ({
              ...set,
              weightKg,
              name: set.exercise.name,
            }))}
          />
        </>
      )}
      <Group>
        {options.map((option) => (
          <TickRow
            key={option}
            label={t(`duplicates.${option}`)}
            selected={option === resolution}
            onPress={() => onResolve(option)}
          />
        ))}
      </Group>
      {groupSize > 1 && (
        <Button
          variant="soft"
          label={t("duplicates.applyToAll", { total: groupSize })}
          onPress={onApplyToGroup}
        />
      )}
    </Sheet>
  );
}
