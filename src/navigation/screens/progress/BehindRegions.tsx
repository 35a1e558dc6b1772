import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Group, Row } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useExerciseActivityQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { selectActiveEnrollment } from "../../../store/programs/selectors";
import { selectTrainableRegions } from "../../../store/templates/building";
import { addDays } from "../../../training/dates";
import {
  findBehindRegions,
  getRegionLoads,
  type RegionLoad,
} from "../../../training/history/balance";
import { Section } from "./Section";

/** A longer gap is shown as a date instead of a number of days. */
const MAX_RELATIVE_DAYS = 60;

/** Leads to a workout for the muscle groups that are behind. In a program, the program decides. */
export function BehindRegions(): ReactNode {
  const { t } = useTranslation(["balance", "common"]);
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const getExercise = useAppSelector(selectExerciseGetter);
  const enrollment = useAppSelector(selectActiveEnrollment);
  const trainableRegions = useAppSelector(selectTrainableRegions);
  const { data: activity } = useExerciseActivityQuery({
    from: addDays(today, -6),
    to: today,
  });
  if (enrollment || !activity) return null;
  const loads = findBehindRegions(
    getRegionLoads(activity, getExercise, today).filter(({ region }) =>
      trainableRegions.includes(region),
    ),
  );
  if (loads.length === 0) return null;

  function formatHint({ setCount, daysSince }: RegionLoad): string {
    if (setCount > 0) return t("recentSets", { count: setCount });
    if (daysSince === null) return t("never");
    return daysSince > MAX_RELATIVE_DAYS
      ? t("lastTrainedOn", { day: format.day(addDays(today, -daysSince)) })
      : t("daysAgo", { count: daysSince });
  }

  return (
    <Section title={t("behind")}>
      <Group>
        {loads.map((load) => (
          <Row
            key={load.region}
            testID="neglected-group"
            label={t(`common:muscleGroup.${load.region}`)}
            hint={formatHint(load)}
            onPress={() =>
              navigation.navigate("MuscleGroups", { group: load.region })
            }
          />
        ))}
      </Group>
      <Button
        testID="catch-up"
        variant="outlined"
        label={t("buildWorkout")}
        onPress={() =>
          navigation.navigate("Preview", {
            source: {
              kind: "built",
              regions: loads.map(({ region }) => region),
            },
          })
        }
      />
    </Section>
  );
}
