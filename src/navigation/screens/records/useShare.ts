import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { useToast } from "../../../components";
import type { DatedRecord } from "../../../db/reports";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { textCard } from "./recordWords";

interface Share {
  text(records: readonly DatedRecord[]): void;
  image(card: RefObject<View | null>): void;
}

export function useShare(): Share {
  const { t } = useTranslation("records");
  const { sharing } = useServices();
  const toast = useToast();
  const format = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const report = (): void => toast(t("shareFailed"));
  return {
    text: (records) =>
      void sharing
        .shareText(textCard(records, exerciseOf, format))
        .catch(report),
    image: (card) => void sharing.shareImage(card).catch(report),
  };
}
