import { useNavigation } from "@react-navigation/native";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row } from "../../../components";

export function AboutAppGroup(): ReactElement {
  const { t } = useTranslation("about");
  const navigation = useNavigation();
  return (
    <Group>
      <Row
        label={t("title")}
        icon={Info}
        onPress={() => navigation.navigate("About")}
      />
    </Group>
  );
}
