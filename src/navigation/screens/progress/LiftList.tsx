import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chip, ChipRow, Group } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import type { ExerciseActivity } from "../../../training/history/balance";
import {
  LIFT_STATUSES,
  type LiftStatus,
  type LiftTrend,
} from "../../../training/history/liftTrend";
import { LiftRow } from "./LiftRow";
import { Section } from "./Section";

const COLLAPSED_ROW_COUNT = 5;

interface LiftListProps {
  lifts: readonly LiftTrend[];
  activity: readonly ExerciseActivity[];
}

/** The repeated lifts, the most trained first. The count of each status filters them. */
export function LiftList({ lifts, activity }: LiftListProps): ReactNode {
  const { t } = useTranslation("strength");
  const format = useFormat();
  const [chosenStatus, setChosenStatus] = useState<LiftStatus | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  if (lifts.length === 0) return null;

  const groups = LIFT_STATUSES.map((status) => ({
    status,
    lifts: lifts.filter((lift) => lift.status === status),
  })).filter((group) => group.lifts.length > 0);
  const chosenGroup = groups.find(({ status }) => status === chosenStatus);
  const setCounts = new Map(
    activity.map((entry) => [entry.exerciseId, entry.setCount]),
  );
  const getSetCount = ({ exerciseId }: LiftTrend): number =>
    setCounts.get(exerciseId) ?? 0;
  const rows = [...(chosenGroup?.lifts ?? lifts)].sort(
    (a, b) => getSetCount(b) - getSetCount(a) || b.change - a.change,
  );
  const isCollapsed = !showsAll && rows.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <Section title={t("lifts")}>
      <ChipRow>
        {groups.map(({ status, lifts: { length } }) => (
          <Chip
            key={status}
            role="checkbox"
            label={`${t(`status.${status}`)} · ${format.number(length)}`}
            selected={status === chosenStatus}
            onPress={() =>
              setChosenStatus(status === chosenStatus ? null : status)
            }
          />
        ))}
      </ChipRow>
      <Group>
        {(isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows).map(
          (lift) => (
            <LiftRow key={lift.exerciseId} lift={lift} />
          ),
        )}
      </Group>
      {isCollapsed && (
        <Button
          variant="plain"
          size="small"
          label={t("showAll", { total: rows.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
