import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";

interface ReadFailureProps {
  of: { isError: boolean; refetch(): unknown };
}

/** Shows nothing unless the read failed. */
export function ReadFailure({ of: read }: ReadFailureProps): ReactNode {
  const { t } = useTranslation(["charts", "common"]);
  return (
    read.isError && (
      <Banner
        tone="danger"
        message={t("loadFailed")}
        action={{
          label: t("common:tryAgain"),
          onPress: () => void read.refetch(),
        }}
      />
    )
  );
}
