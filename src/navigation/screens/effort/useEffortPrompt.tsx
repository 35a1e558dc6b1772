import { useState, type ReactElement } from "react";
import { useWrite } from "../../../hooks/useWrite";
import { avoidExercise } from "../../../store/profile/avoidedExercises";
import { rateSet } from "../../../store/workout/effortThunks";
import type { SetToRate } from "../../../training/workout/setsToRate";
import { EffortQuestion } from "./EffortQuestion";
import { PainSheet } from "./PainSheet";

interface EffortPrompt {
  /** Asks about the first unrated subject, or else shows the last answer. */
  question: ReactElement | null;
  /** Separate from `question`, so that a rest running out does not close it. */
  painSheet: ReactElement | null;
}

export function useEffortPrompt(subjects: readonly SetToRate[]): EffortPrompt {
  const write = useWrite();
  const [painSubject, setPainSubject] = useState<SetToRate | null>(null);
  const subject =
    subjects.find(({ set }) => set.rpe === null) ?? subjects.at(-1) ?? null;

  async function reportPain(reported: SetToRate): Promise<void> {
    await write(avoidExercise(reported.item.exerciseId));
    setPainSubject(reported);
  }

  return {
    question: subject && (
      <EffortQuestion
        key={subject.set.id}
        subject={subject}
        onRate={(effort) => void write(rateSet(subject.set.id, effort))}
        onPain={() => void reportPain(subject)}
      />
    ),
    painSheet: painSubject && (
      <PainSheet subject={painSubject} onClose={() => setPainSubject(null)} />
    ),
  };
}
