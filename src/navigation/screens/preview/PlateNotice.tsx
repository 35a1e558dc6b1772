import Lock from "lucide-react-native/icons/lock";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectProfile } from "../../../store/profile/selectors";
import { updateProfile } from "../../../store/profile/thunks";

/** Appears in one Preview only, and stays until that closes. */
export function PlateNotice(): ReactNode {
  const { t } = useTranslation("workouts");
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { hasSeenPlateNotice } = useAppSelector(selectProfile);
  const [isVisible] = useState(!hasSeenPlateNotice);

  useEffect(() => {
    if (!isVisible) return;
    // After a failed write the notice only appears again, so the user is not told.
    dispatch(updateProfile({ hasSeenPlateNotice: true })).catch(
      (error: unknown) => logger.logError("preview.savePlateNotice", error),
    );
  }, [dispatch, isVisible, logger]);

  return (
    isVisible && (
      <Banner
        tone="record"
        icon={Lock}
        title={t("plateNotice.title")}
        message={t("plateNotice.message")}
      />
    )
  );
}
