import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeOff from "lucide-react-native/icons/volume-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { selectIsVoiceOn } from "../../../store/feedback/selectors";
import { setVoiceOn } from "../../../store/feedback/voiceCoach";
import { useAppSelector } from "../../../store/hooks";

export function VoiceCoachButton(): ReactElement {
  const { t } = useTranslation("player");
  const write = useWrite();
  const isOn = useAppSelector(selectIsVoiceOn);
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? Volume2 : VolumeOff}
      variant={isOn ? "primary" : "card"}
      label={t("voiceCoach")}
      onPress={() => void write(setVoiceOn(!isOn))}
    />
  );
}
