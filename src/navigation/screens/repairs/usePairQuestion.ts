import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { useUncheckedLiftsQuery } from "../../../store/repairs/reads";
import { selectSuspectedPairSums } from "../../../store/repairs/selectors";
import { resolveImportedWeights } from "../../../store/repairs/thunks";
import { preventLineBreaks } from "../../../utils/text";
import { useRepair } from "./useRepair";

interface PairQuestion {
  exerciseIds: string[];
  title: string;
  message: string;
  /** One line for each exercise. */
  examples: string;
  actions: ButtonProps[];
}

/** Returns the question about those of `candidateIds` whose imported weights look like a pair's sum, if any do. */
export function usePairQuestion(
  candidateIds: readonly string[],
): PairQuestion | null {
  const { t } = useTranslation(["repairs", "importQuestions"]);
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  const { runRepair, isBusy } = useRepair();
  const [asksSeparately, setAsksSeparately] = useState(false);
  const { data, isFetching } = useUncheckedLiftsQuery(useToday());
  const suspectedLifts = useAppSelector(
    (state) => data && selectSuspectedPairSums(state, data),
  );
  const lifts = [...new Set(candidateIds)]
    .flatMap(
      (id) => suspectedLifts?.find((lift) => lift.exerciseId === id) ?? [],
    )
    .slice(0, asksSeparately ? 1 : undefined);
  if (lifts.length === 0) return null;
  const exerciseIds = lifts.map((lift) => lift.exerciseId);

  const actions = [true, false].map((isPairSum): ButtonProps => ({
    label: t(isPairSum ? "question.both" : "question.one"),
    variant: "soft",
    disabled: isBusy || isFetching,
    onPress: () =>
      void runRepair(
        resolveImportedWeights(exerciseIds, isPairSum),
        t(isPairSum ? "halve.done" : "question.kept"),
      ),
  }));
  if (lifts.length > 1)
    actions.push({
      label: t("question.differs"),
      variant: "plain",
      onPress: () => setAsksSeparately(true),
    });

  return {
    exerciseIds,
    title: t("importQuestions:pair.title"),
    message: t("question.message"),
    examples: lifts
      .map(
        (lift) =>
          `${getExercise(lift.exerciseId).name} · ${preventLineBreaks(format.set(lift, "dumbbell"))}`,
      )
      .join("\n"),
    actions,
  };
}
