import { useNavigation } from "@react-navigation/native";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Group, Row, SectionHeading } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useCompletedEnrollmentsQuery } from "../../../store/programs/reads";
import { space } from "../../../theme";
import { getWording } from "./wording";

export function CompletedEnrollments({
  programId,
}: {
  programId: string;
}): ReactNode {
  const { t } = useTranslation("programFinish");
  const navigation = useNavigation();
  const format = useFormat();
  const { currentData: completed = [] } =
    useCompletedEnrollmentsQuery(programId);
  if (completed.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={t("earlier", getWording(programId))} />
      <Group>
        {completed.map(({ enrollmentId, localDay }) => (
          <Row
            key={enrollmentId}
            icon={Trophy}
            label={t("results")}
            hint={format.day(localDay, "long")}
            onPress={() =>
              navigation.navigate("ProgramFinish", { programId, enrollmentId })
            }
          />
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
