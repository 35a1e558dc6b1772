import { useNavigation } from "@react-navigation/native";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Text } from "../../../components";
import { space } from "../../../theme";

export function PlanNextButton({
  workoutId,
}: {
  workoutId: string;
}): ReactElement {
  const { t } = useTranslation("planNext");
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Button
        size="medium"
        icon={TrendingUp}
        label={t("action")}
        onPress={() =>
          navigation.navigate("Preview", {
            source: { kind: "repeat", workoutId },
          })
        }
      />
      <Text variant="caption" tone="muted" align="center">
        {t("hint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm },
});
