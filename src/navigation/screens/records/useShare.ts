import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { useToast } from "../../../components";
import type { DatedRecord } from "../../../db/history/reports";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useTapGuard } from "../../../hooks/useTapGuard";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { formatTextCard } from "./recordWords";

interface Share {
  text(records: readonly DatedRecord[]): void;
  image(card: RefObject<View | null>): void;
}

export function useShare(): Share {
  const { t } = useTranslation("records");
  const { sharing, logger } = useServices();
  const toast = useToast();
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  const tapGuard = useTapGuard();
  function watchShare(share: Promise<void>): void {
    tapGuard.holdUntil(share);
    share.catch((error: unknown) => {
      logger.logError("record.share", error);
      toast(t("shareFailed"));
    });
  }
  return {
    text: (records) =>
      watchShare(
        sharing.shareText(formatTextCard(records, getExercise, format)),
      ),
    image: (card) => watchShare(sharing.shareImage(card)),
  };
}
