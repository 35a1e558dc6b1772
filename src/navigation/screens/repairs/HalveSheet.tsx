import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../../catalog/types";
import { Button, Group, Row, Sheet } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useHalvableSetsQuery } from "../../../store/repairs/reads";
import { resolveImportedWeights } from "../../../store/repairs/thunks";
import { ReadFailure } from "../progress/ReadFailure";
import { useRepair } from "./useRepair";

interface HalveSheetProps {
  exercise: Exercise;
  onClose: () => void;
}

export function HalveSheet({
  exercise,
  onClose,
}: HalveSheetProps): ReactElement {
  const { t } = useTranslation("repairs");
  const format = useFormat();
  const { runRepair, isBusy } = useRepair();
  const read = useHalvableSetsQuery([exercise.id]);
  const sets = read.data ?? [];
  const examples = [
    { label: t("halve.latest"), set: sets[0] },
    {
      label: t("heaviest"),
      set: [...sets].sort((a, b) => b.weightKg - a.weightKg)[0],
    },
    { label: t("halve.earliest"), set: sets.at(-1) },
  ];

  async function halveWeights(): Promise<void> {
    if (
      await runRepair(
        resolveImportedWeights([exercise.id], true),
        t("halve.done"),
      )
    )
      onClose();
  }

  return (
    <Sheet
      testID="halve-sheet"
      title={t("halve.action")}
      subtitle={exercise.name}
      onClose={onClose}
      footer={
        sets.length > 0 && (
          <Button
            testID="confirm-halve"
            label={t("halve.confirm", { count: sets.length })}
            busy={isBusy}
            onPress={() => void halveWeights()}
          />
        )
      }
    >
      <ReadFailure of={read} />
      <Group footnote={t("halve.scope")}>
        {examples.map(
          ({ label, set }) =>
            set && (
              <Row
                key={label}
                label={label}
                hint={format.day(set.localDay)}
                value={`${format.weight(set.weightKg)} → ${format.weight(set.weightKg / 2)}`}
              />
            ),
        )}
      </Group>
    </Sheet>
  );
}
