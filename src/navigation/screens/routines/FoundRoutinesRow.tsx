import { useNavigation } from "@react-navigation/native";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row } from "../../../components";
import { useRoutineOffers } from "./useRoutineOffers";

/** Shows nothing unless the imported workouts hold a routine that is not saved yet. */
export function FoundRoutinesRow(): ReactNode {
  const { t } = useTranslation("routines");
  const navigation = useNavigation();
  const { offers = [] } = useRoutineOffers();
  if (offers.length === 0) return null;
  return (
    <Group>
      <Row
        testID="found-routines"
        icon={Sparkles}
        label={t("found", { count: offers.length })}
        hint={offers.map(({ name }) => name).join(" · ")}
        onPress={() => navigation.navigate("Routines")}
      />
    </Group>
  );
}
