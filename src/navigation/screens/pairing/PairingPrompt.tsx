import { useNavigation } from "@react-navigation/native";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import {
  selectHasSensor,
  selectPairedDevice,
} from "../../../store/sensor/selectors";

/** Links to Device Pairing while the connected model is selected but not paired. */
export function PairingPrompt(): ReactNode {
  const { t } = useTranslation("sensorStatus");
  const navigation = useNavigation();
  const needsPairing = useAppSelector(
    (state) => selectHasSensor(state) && !selectPairedDevice(state),
  );
  if (!needsPairing) return null;
  return (
    <Group>
      <Row
        icon={Bluetooth}
        label={t("unpaired.title")}
        hint={t("unpaired.message")}
        onPress={() => navigation.navigate("Pairing")}
      />
    </Group>
  );
}
