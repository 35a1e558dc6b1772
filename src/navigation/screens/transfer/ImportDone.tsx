import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Screen, Text } from "../../../components";
import { space } from "../../../theme";
import type { ImportPlan } from "../../../transfer/import/types";
import { useRoutineOffers } from "../routines/useRoutineOffers";
import { FileSummary } from "./FileSummary";

interface ImportDoneProps {
  fileName: string;
  plan: ImportPlan;
}

export function ImportDone({ fileName, plan }: ImportDoneProps): ReactElement {
  const { t } = useTranslation(["importing", "routines"]);
  const navigation = useNavigation();
  const { offers = [] } = useRoutineOffers();
  const hasRoutines = offers.length > 0;
  return (
    <Screen
      footer={
        <>
          {hasRoutines && (
            <Button
              label={t("routines:open")}
              onPress={() => navigation.navigate("Routines")}
            />
          )}
          <Button
            variant={hasRoutines ? "plain" : "primary"}
            label={t("done.openJournal")}
            onPress={() =>
              navigation.navigate("Tabs", { screen: "Journal" }, { pop: true })
            }
          />
        </>
      }
    >
      <View style={styles.words}>
        <Text variant="overline" tone="muted">
          {t("done.overline")}
        </Text>
        <Text role="heading" variant="headlineSmall">
          {t("done.title")}
        </Text>
        <Text tone="muted">{t("done.message")}</Text>
      </View>
      {hasRoutines && (
        <View style={styles.routines}>
          <Text variant="heading">
            {t("routines:found", { count: offers.length })}
          </Text>
          <Text tone="muted">{offers.map(({ name }) => name).join(" · ")}</Text>
        </View>
      )}
      <FileSummary
        fileName={fileName}
        days={plan.days}
        setCount={plan.setCount}
        exerciseCount={plan.exercises.length}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.md },
  routines: { gap: space.xs },
});
