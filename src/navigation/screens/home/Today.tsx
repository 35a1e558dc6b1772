import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Moon from "lucide-react-native/icons/moon";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CHALLENGE } from "../../../catalog/programs";
import { Banner, Button } from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { useWrite } from "../../../hooks/useWrite";
import { useLatestWorkoutQuery } from "../../../store/history/reads";
import { useRecentTrainingQuery } from "../../../store/home/reads";
import { selectDayItems, selectDayNote } from "../../../store/programs/days";
import { useAppSelector } from "../../../store/hooks";
import type { DueDay } from "../../../store/programs/selectors";
import { startProgram } from "../../../store/programs/thunks";
import { selectTemplateItemsGetter } from "../../../store/templates/fitting";
import type { DayReference } from "../../../training/programs/types";
import {
  getDayStatus,
  type DayStatus,
} from "../../../training/schedule/schedule";
import { selectSchedule } from "../../../store/schedule/selectors";
import type { Template } from "../../../training/types";
import { DayNotice } from "../programs/DayNotice";
import { LapsePrompt } from "../programs/LapsePrompt";
import { useDayOverline } from "../programs/useDayOverline";
import { ReadFailure } from "../progress/ReadFailure";
import { BuiltWorkoutCard } from "./BuiltWorkoutCard";
import { TodayCard } from "./TodayCard";

const FIRST_DAY: DayReference = { programId: CHALLENGE.id, day: 1 };

function ProgramDayCard({
  dueDay,
  status,
}: {
  dueDay: DueDay;
  status: DayStatus;
}): ReactElement {
  const { t } = useTranslation("programs");
  const navigation = useNavigation();
  const getDayOverline = useDayOverline();
  const items = useAppSelector((state) => selectDayItems(state, dueDay));
  const note = useAppSelector((state) => selectDayNote(state, dueDay));
  const { programId, day, source } = dueDay;
  return (
    <>
      <TodayCard
        status={status}
        title={dueDay.title}
        position={getDayOverline(dueDay)}
        note={status.kind === "due" ? note : undefined}
        items={items}
        startLabel={t("openDay", { day })}
        onStart={() => navigation.navigate("Preview", { source })}
      />
      {status.kind === "due" && <DayNotice programId={programId} day={day} />}
      <LapsePrompt />
    </>
  );
}

function PlanCard({
  plan,
  status,
  onDecline,
}: {
  plan: Template;
  status: DayStatus;
  onDecline: () => void;
}): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  return (
    <TodayCard
      status={status}
      title={plan.name}
      note={t("planReason")}
      items={useAppSelector(selectTemplateItemsGetter)(plan)}
      onStart={() =>
        navigation.navigate("Preview", {
          source: { kind: "template", templateId: plan.id },
        })
      }
    >
      <Button
        variant="plain"
        size="small"
        icon={RefreshCw}
        label={t("another")}
        onPress={onDecline}
      />
    </TodayCard>
  );
}

function ChallengeInvitation(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const write = useWrite();
  const items = useAppSelector((state) => selectDayItems(state, FIRST_DAY));

  async function startChallenge(): Promise<void> {
    if (await write(startProgram(CHALLENGE.id)))
      navigation.navigate("Preview", {
        source: { kind: "program", ...FIRST_DAY },
      });
  }

  return (
    <TodayCard
      status={{ kind: "due" }}
      title={t("first.title")}
      note={t("first.note")}
      items={items}
      startLabel={t("first.start")}
      onStart={() => void startChallenge()}
    />
  );
}

interface TodayProps {
  dueDay: DueDay | null;
  plan: Template | undefined;
  onDeclinePlan: () => void;
}

/** The one workout that Home leads with: a program's day, a plan, the challenge for a new user, or a built one. */
export function Today({ dueDay, plan, onDeclinePlan }: TodayProps): ReactNode {
  const { t } = useTranslation("home");
  const today = useToday();
  const { weekdays } = useAppSelector(selectSchedule);
  const { data: latestWorkout } = useLatestWorkoutQuery();
  const recentRead = useRecentTrainingQuery();
  if (!recentRead.data) return <ReadFailure of={recentRead} />;
  const { workoutDays, activity } = recentRead.data;
  const status = getDayStatus(weekdays, workoutDays.at(-1), today);

  function renderCard(): ReactElement {
    if (dueDay) return <ProgramDayCard dueDay={dueDay} status={status} />;
    if (plan)
      return <PlanCard plan={plan} status={status} onDecline={onDeclinePlan} />;
    if (latestWorkout === null) return <ChallengeInvitation />;
    // The key drops the user's choice of muscle groups once a workout is saved.
    return (
      <BuiltWorkoutCard
        key={latestWorkout?.id}
        activity={activity}
        status={status}
      />
    );
  }

  return (
    <>
      {status.kind === "done" && (
        <Banner tone="live" icon={CircleCheck} message={t("status.done")} />
      )}
      {status.kind === "rest" && (
        <Banner icon={Moon} message={t("status.rest")} />
      )}
      {renderCard()}
    </>
  );
}
