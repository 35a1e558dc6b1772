import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Card,
  Divider,
  SectionHeading,
  Text,
} from "../../../components";
import type { ProgramReport } from "../../../db/programs/results";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectAvoidedExerciseIds } from "../../../store/profile/avoidedExercises";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space } from "../../../theme";
import { getGain } from "../../../training/programs/finish";
import { BeforeAndAfter } from "./BeforeAndAfter";

/** The first lifts are those of day 1, the program's main ones. */
const COLLAPSED_LIFT_COUNT = 6;

export function LiftComparisons({
  lifts,
  dayVolume,
}: Pick<ProgramReport, "lifts" | "dayVolume">): ReactElement {
  const { t } = useTranslation("programFinish");
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  const [isExpanded, setIsExpanded] = useState(false);
  const avoidedIds = useAppSelector(selectAvoidedExerciseIds);
  // A lift that was dropped because it hurt has no final result to lead with.
  const orderedLifts = [
    ...lifts.filter(({ exerciseId }) => !avoidedIds.includes(exerciseId)),
    ...lifts.filter(({ exerciseId }) => avoidedIds.includes(exerciseId)),
  ];
  const visibleLifts = isExpanded
    ? orderedLifts
    : orderedLifts.slice(0, COLLAPSED_LIFT_COUNT);
  return (
    <View style={styles.section}>
      <SectionHeading title={t("comparison")} />
      <Card padded={false}>
        {dayVolume && (
          <BeforeAndAfter
            name={t("dayVolume")}
            before={format.volume(dayVolume.firstKg)}
            after={format.volume(dayVolume.lastKg)}
            gain={getGain(dayVolume.firstKg, dayVolume.lastKg)}
          />
        )}
        {visibleLifts.map(({ exerciseId, first, last, gain }, index) => {
          const { name, loadType } = getExercise(exerciseId);
          return (
            <Fragment key={exerciseId}>
              {(index > 0 || dayVolume) && <Divider inset={space.lg} />}
              <BeforeAndAfter
                name={name}
                before={format.set(first, loadType)}
                after={format.set(last, loadType)}
                gain={gain}
              />
            </Fragment>
          );
        })}
        {visibleLifts.length < lifts.length && (
          <>
            <Divider />
            <Button
              variant="plain"
              size="medium"
              label={t("showAll", { total: lifts.length })}
              onPress={() => setIsExpanded(true)}
            />
          </>
        )}
      </Card>
      <Text variant="caption" tone="muted">
        {t("gainNote")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
