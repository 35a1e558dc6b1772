import { useNavigation } from "@react-navigation/native";
import FileInput from "lucide-react-native/icons/file-input";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components";

export function ImportRow(): ReactElement {
  const { t } = useTranslation("yourData");
  const navigation = useNavigation();
  return (
    <Row
      icon={FileInput}
      label={t("importWorkouts")}
      hint={t("importHint")}
      onPress={() => navigation.navigate("Import")}
    />
  );
}
