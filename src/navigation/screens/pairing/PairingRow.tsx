import { useIsFocused, useNavigation } from "@react-navigation/native";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import {
  selectConnectionStatus,
  selectPairedDevice,
} from "../../../store/sensor/selectors";

export function PairingRow(): ReactElement {
  const { t } = useTranslation("pairing");
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const device = useAppSelector(selectPairedDevice);
  const status = useAppSelector(selectConnectionStatus);
  return (
    <Row
      // Settings stays mounted under the Player, whose link has the same testID.
      testID={isFocused ? "open-pairing" : undefined}
      icon={Bluetooth}
      label={t("title")}
      hint={device?.name}
      value={t(device ? `status.${status}` : "status.unpaired")}
      onPress={() => navigation.navigate("Pairing")}
    />
  );
}
