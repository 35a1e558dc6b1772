import type { Language } from "../catalog/types";
import { translator } from "../i18n";
import type { Problem } from "./problems";

export function problemMessage(problem: Problem, language: Language): string {
  return translator(language, "fileProblems")(problem.code, { ...problem });
}
