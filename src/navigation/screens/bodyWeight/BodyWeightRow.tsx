import { useNavigation } from "@react-navigation/native";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectProfile } from "../../../store/profile/selectors";

/** The latest body weight, for a `Group`. It opens the log. */
export function BodyWeightRow(): ReactElement {
  const { t } = useTranslation("settings");
  const format = useFormat();
  const navigation = useNavigation();
  const { bodyWeightKg } = useAppSelector(selectProfile);
  return (
    <Row
      label={t("bodyWeight.label")}
      icon={UserRound}
      value={
        bodyWeightKg === null
          ? t("bodyWeight.unset")
          : format.weight(bodyWeightKg)
      }
      onPress={() => navigation.navigate("BodyWeight")}
    />
  );
}
