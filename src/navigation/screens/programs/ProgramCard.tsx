import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findCatalogProgram } from "../../../catalog/programs";
import { Card, Icon, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import {
  selectEnrollment,
  selectProgram,
} from "../../../store/programs/selectors";
import { radius, space } from "../../../theme";
import { preventLineBreaks } from "../../../utils/text";
import { EnrollmentBadge } from "./EnrollmentBadge";
import { ProgramDial } from "./ProgramDial";
import { useMinuteRange } from "./useMinuteRange";

const DIAL_SIZE = 56;

export function ProgramCard({
  programId,
}: {
  programId: string;
}): ReactElement {
  const { t } = useTranslation(["programList", "common"]);
  const navigation = useNavigation();
  const { language } = useFormat();
  const summary = useAppSelector((state) => selectProgram(state, programId));
  const enrollment = useAppSelector((state) =>
    selectEnrollment(state, programId),
  );
  const minutes = useMinuteRange(programId);
  const program = findCatalogProgram(programId);
  const details = [
    program && t("weekCount", { weeks: program.weeks.length }),
    summary && t("daysPerWeek", { count: summary.daysPerWeek }),
    minutes && t("common:minutes", { minutes }),
  ].flatMap((detail) => (detail ? preventLineBreaks(detail) : []));

  return (
    <Card
      testID="program-card"
      style={styles.card}
      onPress={() => navigation.navigate("Program", { programId })}
    >
      <View style={styles.header}>
        <View style={styles.words}>
          <Text variant="overline" tone="muted">
            {program ? t(`common:level.${program.level}`) : t("rotation")}
          </Text>
          <Text variant="heading">{summary?.name}</Text>
        </View>
        {program ? (
          <ProgramDial
            size={DIAL_SIZE}
            dayCount={program.days.length}
            enrollment={enrollment}
          >
            {enrollment ? (
              <Text variant="labelSmall" maxFontSizeMultiplier={1}>
                {enrollment.doneDays.length}
              </Text>
            ) : (
              <Icon icon={Flag} size={16} bold />
            )}
          </ProgramDial>
        ) : (
          <View style={styles.icon}>
            <Icon icon={Repeat} tone="muted" size={26} />
          </View>
        )}
      </View>
      {program && <Text variant="bodySmall">{program.headline[language]}</Text>}
      <Text variant="caption" tone="muted">
        {details.join(" · ")}
      </Text>
      {enrollment && <EnrollmentBadge enrollment={enrollment} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, borderRadius: radius.listCard },
  header: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1, gap: space.xxs },
  icon: { width: DIAL_SIZE, alignItems: "center" },
});
