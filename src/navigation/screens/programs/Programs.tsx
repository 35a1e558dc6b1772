import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PROGRAMS } from "../../../catalog/programs";
import { AddCard, Screen, SectionHeading, Text } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import {
  selectEnrollments,
  selectRotations,
} from "../../../store/programs/selectors";
import { space } from "../../../theme";
import { ProgramCard } from "./ProgramCard";

interface SectionProps {
  title: string;
  programIds: readonly string[];
  children?: ReactNode;
}

function Section({ title, programIds, children }: SectionProps): ReactNode {
  if (programIds.length === 0 && !children) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {programIds.map((programId) => (
        <ProgramCard key={programId} programId={programId} />
      ))}
      {children}
    </View>
  );
}

export function Programs(): ReactElement {
  const { t } = useTranslation("programList");
  const navigation = useNavigation();
  const enrollments = useAppSelector(selectEnrollments);
  const rotations = useAppSelector(selectRotations);
  const startedIds = [
    ...enrollments.filter(({ status }) => status === "active"),
    ...enrollments.filter(({ status }) => status === "paused"),
  ].map(({ programId }) => programId);
  const getOtherIds = (programs: readonly { id: string }[]): string[] =>
    programs.map(({ id }) => id).filter((id) => !startedIds.includes(id));

  return (
    <Screen testID="programs" title={t("title")}>
      <Section title={t("started")} programIds={startedIds} />
      <Section title={t("catalog")} programIds={getOtherIds(PROGRAMS)} />
      <Section title={t("rotations")} programIds={getOtherIds(rotations)}>
        <AddCard
          label={t("newRotation")}
          onPress={() => navigation.navigate("RotationEditor")}
        />
        <Text variant="caption" tone="muted">
          {t("aboutRotations")}
        </Text>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
