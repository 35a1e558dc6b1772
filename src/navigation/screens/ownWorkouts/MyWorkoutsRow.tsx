import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components";

export function MyWorkoutsRow(): ReactElement {
  const { t } = useTranslation("ownWorkouts");
  const navigation = useNavigation();
  return (
    <Row
      icon={ListChecks}
      label={t("title")}
      onPress={() => navigation.navigate("MyWorkouts")}
    />
  );
}
