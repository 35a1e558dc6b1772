import { findCatalogProgram } from "../../catalog/programs";
import type { StoredEnrollment } from "./types";

/** Returns the ids of the programs to recommend after `programId`, those already completed last. */
export function getNextProgramIds(
  programId: string,
  enrollments: readonly Pick<StoredEnrollment, "programId" | "status">[],
): string[] {
  const nextIds = findCatalogProgram(programId)?.nextIds ?? [];
  const isCompleted = (id: string): boolean =>
    enrollments.some(
      (entry) => entry.programId === id && entry.status === "completed",
    );
  return [
    ...nextIds.filter((id) => !isCompleted(id)),
    ...nextIds.filter(isCompleted),
  ];
}
