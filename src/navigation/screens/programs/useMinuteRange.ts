import { useAppSelector } from "../../../store/hooks";
import { selectMinuteRange } from "../../../store/programs/days";

/** "30–44", or null if the program has no days. */
export function useMinuteRange(programId: string): string | null {
  const range = useAppSelector((state) => selectMinuteRange(state, programId));
  if (!range) return null;
  const { min, max } = range;
  return min === max ? String(min) : `${min}–${max}`;
}
