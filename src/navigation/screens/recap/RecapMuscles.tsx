import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Card } from "../../../components";
import type { RecapReport } from "../../../db/history/recaps";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space } from "../../../theme";
import { countRegionSets } from "../../../training/history/balance";
import { RegionFigure } from "../progress/RegionFigure";
import { Section } from "../progress/Section";

/** The working sets of each muscle group that was trained in the period. */
export function RecapMuscles({ report }: { report: RecapReport }): ReactNode {
  const { t } = useTranslation(["recap", "common"]);
  const getExercise = useAppSelector(selectExerciseGetter);
  const setCounts = countRegionSets(report.setCounts, getExercise)
    .filter(({ setCount }) => setCount > 0)
    .sort((a, b) => b.setCount - a.setCount);
  if (!setCounts[0]) return null;

  return (
    <Section title={t("muscles")}>
      <Card testID="recap-muscles" style={styles.card}>
        <RegionFigure
          setCounts={setCounts}
          fullSetCount={setCounts[0].setCount}
          width={220}
        />
        <View style={styles.regions}>
          {setCounts.map(({ region, setCount }) => (
            <Badge
              key={region}
              label={`${t(`common:muscleGroup.${region}`)} · ${t("common:setCount", { count: setCount })}`}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  regions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
  },
});
