import type { Language } from "../catalog/types";
import { translator } from "../i18n";
import type { TransferErrorDetails } from "./errors";

export function formatTransferError(
  details: TransferErrorDetails,
  language: Language,
): string {
  return translator(language, "fileErrors")(details.code, { ...details });
}
