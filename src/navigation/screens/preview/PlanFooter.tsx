import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FooterTray,
  useAttempt,
  useConfirm,
  useToast,
} from "../../../components";
import { useAppDispatch } from "../../../store/hooks";
import { saveTemplate } from "../../../store/profile/thunks";
import { buildNextPlan } from "../../../store/templates/planNext";
import type { TemplateItem } from "../../../training/types";

interface PlanFooterProps {
  /** The saved workout that `items` were raised from. */
  workoutId: string;
  items: TemplateItem[];
  onStart: () => void;
}

/** Starts the raised copy of a saved workout, or stores it as a plan. */
export function PlanFooter({
  workoutId,
  items,
  onStart,
}: PlanFooterProps): ReactElement {
  const { t } = useTranslation(["planNext", "common"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();

  async function savePlan(): Promise<void> {
    const plan = await dispatch(buildNextPlan(workoutId, items));
    const isConfirmed =
      !plan.replacesPendingPlan ||
      (await confirm({
        title: t("replace.title"),
        message: t("replace.message"),
        confirmLabel: t("replace.action"),
      }));
    if (!isConfirmed) return;
    await dispatch(saveTemplate(plan.template));
    toast(t("saved"));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FooterTray
      secondary={{ label: t("common:start"), onPress: onStart }}
      primary={{ label: t("save"), onPress: () => void attempt(savePlan()) }}
    />
  );
}
