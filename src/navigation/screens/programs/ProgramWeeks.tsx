import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import type { CatalogProgram } from "../../../catalog/programs";
import { useAppSelector } from "../../../store/hooks";
import { selectWeekNote } from "../../../store/programs/days";
import type { Workout } from "../../../training/types";
import { DaySection } from "./DaySection";

interface ProgramWeeksProps {
  program: CatalogProgram;
  workouts: readonly Workout[];
}

export function ProgramWeeks({
  program,
  workouts,
}: ProgramWeeksProps): ReactNode {
  const { t } = useTranslation("programs");
  const notes = useAppSelector(
    (state) =>
      program.weeks.map((_, index) =>
        selectWeekNote(state, program.id, index + 1),
      ),
    shallowEqual,
  );
  return program.weeks.map(({ phase }, index) => {
    const week = index + 1;
    return (
      <DaySection
        key={week}
        title={`${t("week", { week })} · ${t(`phase.${phase}`)}`}
        note={notes[index]}
        programId={program.id}
        days={program.days
          .filter((entry) => entry.week === week)
          .map(({ day }) => day)}
        workouts={workouts}
      />
    );
  });
}
