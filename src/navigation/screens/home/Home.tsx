import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Screen, SectionHeading } from "../../../components";
import { useDeferredWhileCovered } from "../../../hooks/useDeferredWhileCovered";
import { useAppSelector } from "../../../store/hooks";
import { selectOwnTemplates } from "../../../store/setup/selectors";
import { space } from "../../../theme";
import { isPendingPlan } from "../../../training/planNext";
import type { Template } from "../../../training/types";
import { WorkoutCard } from "../muscleGroups/WorkoutCard";
import { PairingPrompt } from "../pairing/PairingPrompt";
import { LastWorkoutCard } from "../summary/LastWorkoutCard";
import { WeekAndStreak } from "../summary/WeekAndStreak";
import { Hero } from "./Hero";
import { Tiles } from "./Tiles";

const OWN_WORKOUTS_SHOWN = 3;

function Shelf({
  title,
  templates,
}: {
  title: string;
  templates: Template[];
}): ReactNode {
  return (
    templates.length > 0 && (
      <>
        <SectionHeading title={title} style={styles.heading} />
        {templates.map((template) => (
          <WorkoutCard
            key={template.id}
            testID="home-workout"
            template={template}
          />
        ))}
      </>
    )
  );
}

export function Home(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const own = useDeferredWhileCovered(useAppSelector(selectOwnTemplates));
  return (
    <Screen testID="home" contentStyle={styles.content}>
      <View style={styles.top}>
        <View style={styles.fill}>
          <WeekAndStreak />
        </View>
        <IconButton
          icon={Trophy}
          label={t("records")}
          onPress={() => navigation.navigate("Records")}
        />
        <IconButton
          icon={ClipboardList}
          label={t("myWorkouts")}
          onPress={() => navigation.navigate("MyWorkouts")}
        />
      </View>
      <Hero />
      <PairingPrompt />
      <Tiles />
      <Shelf title={t("planned")} templates={own.filter(isPendingPlan)} />
      <LastWorkoutCard />
      <Shelf
        title={t("myWorkouts")}
        templates={own
          .filter(({ plannedFrom }) => !plannedFrom)
          .slice(0, OWN_WORKOUTS_SHOWN)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  top: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
  heading: { marginTop: space.sm },
});
