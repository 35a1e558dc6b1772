import Clock from "lucide-react-native/icons/clock";
import Flame from "lucide-react-native/icons/flame";
import Link from "lucide-react-native/icons/link";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, SwitchRow } from "../../../components";
import { WORKOUT_MINUTES_OPTIONS } from "../../../training/equipment/restrictions";
import { FollowAlongRows } from "../player/followAlong/FollowAlongRows";
import { ChoiceRow } from "../settings/ChoiceRow";
import { useProfileEditor } from "../settings/useProfileEditor";
import type { PreviewFit } from "./usePreviewFit";

interface PreviewOptionsProps {
  fit: PreviewFit;
  supersetMinutesSaved: number;
}

export function PreviewOptions({
  fit,
  supersetMinutesSaved,
}: PreviewOptionsProps): ReactElement {
  const { t } = useTranslation(["fitting", "common"]);
  const { profile, change } = useProfileEditor();
  return (
    <Group title={t("options")}>
      <FollowAlongRows testID="follow-along" />
      <ChoiceRow
        label={t("time.label")}
        icon={Clock}
        options={[...WORKOUT_MINUTES_OPTIONS, null].map((minutes) => ({
          value: minutes,
          label:
            minutes === null
              ? t("time.noLimit")
              : t("common:minutes", { minutes }),
        }))}
        value={fit.minutes}
        onChange={fit.setMinutes}
      />
      <SwitchRow
        label={t("warmUp.label")}
        hint={t("warmUp.hint")}
        icon={Flame}
        value={profile.guidedWarmUp}
        onChange={(guidedWarmUp) => void change({ guidedWarmUp })}
      />
      <SwitchRow
        label={t("supersets.label")}
        hint={
          supersetMinutesSaved > 0
            ? t("supersets.saving", { minutes: supersetMinutesSaved })
            : t("supersets.none")
        }
        icon={Link}
        value={profile.dialFreeSupersets}
        onChange={(dialFreeSupersets) => void change({ dialFreeSupersets })}
      />
    </Group>
  );
}
