import ArrowRight from "lucide-react-native/icons/arrow-right";
import Heart from "lucide-react-native/icons/heart";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, Card, Group, Icon, Logo, SwitchRow } from "../../components";
import { useDashboardName } from "../../hooks/useDashboardName";
import { useServices } from "../../hooks/useServices";
import { useTapGuard } from "../../hooks/useTapGuard";
import type { HealthAccess } from "../../services/health/types";
import { readHealthAccess } from "../../store/health/thunks";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { radius, space } from "../../theme";
import { Step, type StepProps } from "./Step";

export function HealthStep({ flow, profile, change }: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "health"]);
  const dashboard = useDashboardName();
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const tapGuard = useTapGuard();
  const isDenied = useAppSelector((state) => state.health.access === "denied");
  const [access, setAccess] = useState<HealthAccess | null>(null);

  async function enableSync(): Promise<void> {
    const request = dispatch(readHealthAccess("requestPermission"));
    tapGuard.holdUntil(request);
    const answer = await request.catch((error): HealthAccess => {
      logger.logError("health.requestPermission", error);
      return "unavailable";
    });
    setAccess(answer);
    // The profile keeps the choice after a denial, so that Settings shows how to grant access.
    change({ healthSync: answer !== "unavailable" });
  }

  return (
    <Step
      flow={flow}
      title={t("health.title")}
      subtitle={t("health.subtitle", { dashboard })}
    >
      <View aria-hidden style={styles.picture}>
        <Card style={styles.tile}>
          <Logo size={68} />
        </Card>
        <Icon icon={ArrowRight} tone="faint" size={24} />
        <Card style={styles.tile}>
          <Icon icon={Heart} tone="danger" size={48} filled />
        </Card>
      </View>
      {access && access !== "granted" && (
        <Banner
          isAlert
          message={t(
            access === "unavailable" ? "health.unavailable" : "health.denied",
          )}
        />
      )}
      <Group footnote={t("health.privacy")}>
        <SwitchRow
          label={t("health:sync")}
          value={profile.healthSync && !isDenied}
          onChange={(on) =>
            on ? void enableSync() : change({ healthSync: false })
          }
        />
      </Group>
    </Step>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
  },
  tile: {
    width: 104,
    height: 104,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.listCard,
  },
});
