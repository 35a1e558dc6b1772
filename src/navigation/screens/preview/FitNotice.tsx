import ListRestart from "lucide-react-native/icons/list-restart";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Group, Row, Sheet } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { groupBy } from "../../../utils/collections";
import { FitChangeRow } from "./FitChangeRow";
import type { PreviewFit } from "./usePreviewFit";

/** Sums up what fitting changed, and opens the details. */
export function FitNotice({ fit }: { fit: PreviewFit }): ReactNode {
  const { t } = useTranslation(["fitting", "common"]);
  const getExercise = useAppSelector(selectExerciseGetter);
  const [isOpen, setIsOpen] = useState(false);
  const { changes, isFitted, minutes } = fit;
  if (changes.length === 0) return null;

  function summarizeChanges(): string {
    const changesByKind = groupBy(changes, ({ kind }) => kind);
    const replacedCount = changesByKind.get("replaced")?.length;
    const parts = new Set<string>();
    if (replacedCount) parts.add(t("replacedCount", { count: replacedCount }));
    if (changesByKind.has("removed") || changesByKind.has("shortened"))
      parts.add(t("trimmed", { minutes }));
    for (const { exerciseId } of changesByKind.get("unsuitable") ?? []) {
      const { muscleGroup } = getExercise(exerciseId);
      parts.add(
        t("nothingSuitable", { group: t(`common:muscleGroup.${muscleGroup}`) }),
      );
    }
    return [...parts].join("\n");
  }

  function showOriginal(): void {
    setIsOpen(false);
    fit.setIsFitted(false);
  }

  return (
    <>
      <Group>
        {isFitted ? (
          <Row
            icon={UserRoundCheck}
            label={t("fitted")}
            hint={summarizeChanges()}
            onPress={() => setIsOpen(true)}
          />
        ) : (
          <Row
            icon={ListRestart}
            label={t("fit")}
            hint={t("original")}
            onPress={() => fit.setIsFitted(true)}
          />
        )}
      </Group>
      <Sheet
        visible={isOpen}
        title={t("whatChanged")}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            variant="outlined"
            label={t("showOriginal")}
            onPress={showOriginal}
          />
        }
      >
        <Group>
          {[...groupBy(changes, ({ exerciseId }) => exerciseId)].map(
            ([exerciseId, exerciseChanges]) => (
              <FitChangeRow key={exerciseId} changes={exerciseChanges} />
            ),
          )}
        </Group>
      </Sheet>
    </>
  );
}
