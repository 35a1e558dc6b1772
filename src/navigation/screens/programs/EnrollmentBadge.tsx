import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../../../components";
import { space } from "../../../theme";
import { getDueDay } from "../../../training/programs/enrollment";
import type { Enrollment } from "../../../training/programs/types";

export function EnrollmentBadge({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement {
  const { t } = useTranslation(["programList", "programs"]);
  const day = getDueDay(enrollment);
  switch (enrollment.status) {
    case "active":
      return (
        <Badge
          tone="live"
          dot
          label={t("activeAt", { day })}
          style={styles.badge}
        />
      );
    case "paused":
      return <Badge label={t("pausedAt", { day })} style={styles.badge} />;
    default:
      return (
        <Badge
          tone="record"
          icon={Trophy}
          label={t("programs:completed")}
          style={styles.badge}
        />
      );
  }
}

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-start", marginTop: space.xs },
});
