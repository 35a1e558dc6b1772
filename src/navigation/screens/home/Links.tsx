import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row } from "../../../components";

export function Links(): ReactElement {
  const { t } = useTranslation(["home", "programList"]);
  const navigation = useNavigation();
  return (
    <Group>
      <Row
        testID="open-programs"
        icon={Route}
        label={t("programList:title")}
        onPress={() => navigation.navigate("Programs")}
      />
      <Row
        icon={ClipboardList}
        label={t("myWorkouts")}
        onPress={() => navigation.navigate("MyWorkouts")}
      />
    </Group>
  );
}
