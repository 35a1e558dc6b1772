import { CHALLENGE, findCatalogProgram } from "../../../catalog/programs";

/** An i18next context. A string without a variant for it says "program". */
export type Wording = { context: "challenge" | "rotation" | undefined };

export function getWording(programId: string | null): Wording {
  if (programId === CHALLENGE.id) return { context: "challenge" };
  return { context: findCatalogProgram(programId) ? undefined : "rotation" };
}
