import type { Language } from "../catalog/types";
import { getTranslator } from "../i18n";
import type { TransferErrorDetails } from "./errors";

export function formatTransferError(
  details: TransferErrorDetails,
  language: Language,
): string {
  return getTranslator(language, "fileErrors")(details.code, { ...details });
}
