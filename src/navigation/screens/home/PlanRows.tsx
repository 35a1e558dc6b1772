import { useNavigation } from "@react-navigation/native";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row } from "../../../components";
import type { Template } from "../../../training/types";

/** The pending plans that today's card does not show. */
export function PlanRows({ plans }: { plans: Template[] }): ReactNode {
  const { t } = useTranslation("planNext");
  const navigation = useNavigation();
  if (plans.length === 0) return null;
  return (
    <Group>
      {plans.map(({ id, name }) => (
        <Row
          key={id}
          testID="plan-row"
          icon={TrendingUp}
          label={name}
          value={t("pending")}
          onPress={() =>
            navigation.navigate("Preview", {
              source: { kind: "template", templateId: id },
            })
          }
        />
      ))}
    </Group>
  );
}
