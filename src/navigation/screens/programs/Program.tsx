import { type StaticScreenProps } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findCatalogProgram } from "../../../catalog/programs";
import { Button, Screen, useConfirm } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { useDayWorkoutsQuery } from "../../../store/programs/reads";
import {
  selectEnrollment,
  selectProgram,
  selectRotation,
} from "../../../store/programs/selectors";
import { leaveProgram } from "../../../store/programs/thunks";
import { isInProgress } from "../../../training/programs/enrollment";
import { ReadFailure } from "../progress/ReadFailure";
import { CompletedEnrollments } from "./CompletedEnrollments";
import { LapsePrompt } from "./LapsePrompt";
import { ProgramFooter } from "./ProgramFooter";
import { ProgramIntro } from "./ProgramIntro";
import { ProgramProgress } from "./ProgramProgress";
import { ProgramWeeks } from "./ProgramWeeks";
import { RotationActions } from "./RotationActions";
import { RotationOverview } from "./RotationOverview";
import { getWording } from "./wording";

export function Program({
  route,
}: StaticScreenProps<{ programId: string }>): ReactElement {
  const { programId } = route.params;
  const { t } = useTranslation("programs");
  const confirm = useConfirm();
  const write = useWrite();
  const name = useAppSelector((state) => selectProgram(state, programId)?.name);
  const enrollment = useAppSelector((state) =>
    selectEnrollment(state, programId),
  );
  const rotation = useAppSelector((state) => selectRotation(state, programId));
  const read = useDayWorkoutsQuery(enrollment?.id ?? skipToken);
  const workouts = read.currentData ?? [];
  const program = findCatalogProgram(programId);
  const wording = getWording(programId);

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("leaveTitle", wording),
      message: t("leaveMessage"),
      confirmLabel: t("leave", wording),
      destructive: true,
    });
    if (isConfirmed) await write(leaveProgram(programId));
  }

  return (
    <Screen
      barTitle={name}
      actions={rotation && <RotationActions rotationId={programId} />}
      footer={<ProgramFooter programId={programId} />}
    >
      <ReadFailure of={read} />
      {program && (
        <>
          {enrollment ? (
            <ProgramProgress
              program={program}
              enrollment={enrollment}
              workouts={workouts}
            />
          ) : (
            <ProgramIntro program={program} />
          )}
          <CompletedEnrollments programId={programId} />
          <ProgramWeeks program={program} workouts={workouts} />
        </>
      )}
      {rotation && (
        <RotationOverview
          rotation={rotation}
          enrollment={enrollment}
          workouts={workouts}
        />
      )}
      {isInProgress(enrollment) && (
        <Button
          variant="dangerPlain"
          size="medium"
          label={t("leave", wording)}
          onPress={() => void confirmLeave()}
        />
      )}
      {enrollment?.status === "active" && <LapsePrompt />}
    </Screen>
  );
}
