import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../../catalog/types";
import { Sheet } from "../../../components";
import { ExerciseBrowser } from "../../../components/exercise/ExerciseBrowser";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { matchCatalog } from "../../../transfer/matching/matchCatalog";
import { MergeSheet } from "./MergeSheet";

interface MergePickerProps {
  source: Exercise;
  onClose: () => void;
}

/** Opens on the catalog's exercise of the same name, if there is one. */
export function MergePicker({
  source,
  onClose,
}: MergePickerProps): ReactElement {
  const { t } = useTranslation("repairs");
  const getExercise = useAppSelector(selectExerciseGetter);
  const [target, setTarget] = useState<Exercise | null>(null);
  const match = matchCatalog(source.name);
  return (
    <Sheet
      tall
      padded={false}
      testID="merge-picker"
      title={t("merge.action")}
      subtitle={source.name}
      onClose={onClose}
    >
      <ExerciseBrowser
        startWith={{ query: match ? getExercise(match.exerciseId).name : "" }}
        ground="card"
        excludedId={source.id}
        onPress={setTarget}
      />
      {target && (
        <MergeSheet
          source={source}
          target={target}
          onClose={() => setTarget(null)}
        />
      )}
    </Sheet>
  );
}
