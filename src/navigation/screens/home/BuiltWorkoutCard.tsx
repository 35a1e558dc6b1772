import { useNavigation } from "@react-navigation/native";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { formatRegions, getBuiltWorkoutName } from "../../../i18n/workoutName";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import {
  selectBuiltMinutes,
  selectTrainableRegions,
  selectWorkoutBuilder,
} from "../../../store/templates/building";
import { selectWorkoutFitter } from "../../../store/templates/fitting";
import {
  chooseRegions,
  getRestReason,
} from "../../../training/building/chooseRegions";
import {
  getRegionLoads,
  type BodyRegion,
  type ExerciseActivity,
} from "../../../training/history/balance";
import type { DayStatus } from "../../../training/schedule/schedule";
import { RegionSheet } from "./RegionSheet";
import { TodayCard } from "./TodayCard";

interface BuiltWorkoutCardProps {
  activity: ExerciseActivity[];
  status: DayStatus;
}

export function BuiltWorkoutCard({
  activity,
  status,
}: BuiltWorkoutCardProps): ReactElement {
  const { t } = useTranslation("home");
  const { language } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const getExercise = useAppSelector(selectExerciseGetter);
  const trainableRegions = useAppSelector(selectTrainableRegions);
  const minutes = useAppSelector(selectBuiltMinutes);
  const build = useAppSelector(selectWorkoutBuilder);
  const fit = useAppSelector(selectWorkoutFitter);
  const [chosenRegions, setChosenRegions] = useState<BodyRegion[] | null>(null);
  const [variant, setVariant] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const dueDay = (status.kind !== "due" && status.nextDay) || today;
  const request = useMemo(() => {
    const dueLoads = getRegionLoads(activity, getExercise, dueDay);
    const regions =
      chosenRegions ?? chooseRegions(dueLoads, trainableRegions, minutes);
    return { regions, variant };
  }, [
    activity,
    getExercise,
    dueDay,
    chosenRegions,
    trainableRegions,
    minutes,
    variant,
  ]);
  const { regions, items } = useMemo(() => build(request), [build, request]);

  const loads = getRegionLoads(activity, getExercise, today);
  const { kind, dayCount } = getRestReason(loads, regions);
  const notes: string[] = [t(`reason.${kind}`, { dayCount })];
  const omitted = chosenRegions?.filter((region) => !regions.includes(region));
  if (omitted?.length)
    notes.push(
      t("regions.noTime", {
        minutes,
        regions: formatRegions(omitted, language),
      }),
    );

  return (
    <>
      <TodayCard
        status={status}
        title={getBuiltWorkoutName(regions, language)}
        note={notes.join(" ")}
        items={fit(items).items}
        onStart={() =>
          navigation.navigate("Preview", {
            source: { kind: "built", ...request },
          })
        }
      >
        <Button
          variant="plain"
          size="small"
          icon={SlidersHorizontal}
          label={t("regions.open")}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          variant="plain"
          size="small"
          icon={RefreshCw}
          label={t("another")}
          onPress={() => setVariant(variant + 1)}
        />
      </TodayCard>
      {isSheetOpen && (
        <RegionSheet
          initialRegions={chosenRegions ?? regions}
          loads={loads}
          onChoose={setChosenRegions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
