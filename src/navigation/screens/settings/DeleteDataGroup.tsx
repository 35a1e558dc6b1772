import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, useConfirm, useToast } from "../../../components";
import { useDashboardName } from "../../../hooks/useDashboardName";
import { useServices } from "../../../hooks/useServices";
import { useTapGuard } from "../../../hooks/useTapGuard";
import { useAppDispatch } from "../../../store/hooks";
import { deleteAllData } from "../../../store/wipe";

export function DeleteDataGroup(): ReactElement {
  const { t } = useTranslation("wipe");
  const dashboard = useDashboardName();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { logger } = useServices();
  const tapGuard = useTapGuard();

  async function askAndDelete(): Promise<void> {
    const agreed = await confirm({
      title: t("title"),
      message: t("message", { dashboard }),
      confirmLabel: t("confirm"),
      destructive: true,
    });
    if (!agreed) return;
    const deletion = dispatch(deleteAllData());
    tapGuard.holdUntil(deletion);
    await deletion.catch((error) => {
      logger.logError("wipe", error);
      toast(t("failed"));
    });
  }

  return (
    <Group>
      <Row destructive label={t("row")} onPress={() => void askAndDelete()} />
    </Group>
  );
}
