import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeOff from "lucide-react-native/icons/volume-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectProfile } from "../../../store/setup/selectors";
import { updateProfile } from "../../../store/setup/thunks";

export function VoiceCoachButton(): ReactElement {
  const { t } = useTranslation("player");
  const write = useWrite();
  const { voiceCoach } = useAppSelector(selectProfile);
  return (
    <IconButton
      role="switch"
      aria-checked={voiceCoach}
      icon={voiceCoach ? Volume2 : VolumeOff}
      variant={voiceCoach ? "primary" : "card"}
      label={t("voiceCoach")}
      onPress={() => void write(updateProfile({ voiceCoach: !voiceCoach }))}
    />
  );
}
