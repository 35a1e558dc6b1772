import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query/react";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Group,
  Row,
  Screen,
  SectionHeading,
  useConfirm,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useWrite } from "../../../hooks/useWrite";
import {
  useChallengeResultsQuery,
  useFinishedChallengesQuery,
} from "../../../store/challenge/reads";
import {
  leaveChallenge,
  startChallenge,
} from "../../../store/challenge/thunks";
import { useAppSelector } from "../../../store/hooks";
import { selectEnrollment } from "../../../store/setup/selectors";
import { space } from "../../../theme";
import { ChallengeIntro } from "./ChallengeIntro";
import { ChallengeStanding } from "./ChallengeStanding";
import { ChallengeWeeks } from "./ChallengeWeeks";

export function Challenge(): ReactElement {
  const { t } = useTranslation("challenge");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const write = useWrite();
  const format = useFormat();
  const latest = useAppSelector(selectEnrollment);
  const enrollment = latest?.status === "abandoned" ? null : latest;
  const { currentData: results = [] } = useChallengeResultsQuery(
    enrollment?.id ?? skipToken,
  );
  const { data: finished = [] } = useFinishedChallengesQuery();
  const day = enrollment?.status === "active" ? enrollment.currentDay : null;

  async function leave(): Promise<void> {
    const agreed = await confirm({
      title: t("leaveTitle"),
      message: t("leaveMessage"),
      confirmLabel: t("leave"),
      destructive: true,
    });
    if (agreed) await write(leaveChallenge());
  }

  return (
    <Screen
      footer={
        day === null ? (
          <Button
            label={t(enrollment ? "startAgain" : "start")}
            onPress={() => void write(startChallenge())}
          />
        ) : (
          <Button
            label={t("openDay", { day })}
            onPress={() =>
              navigation.navigate("Preview", {
                source: { kind: "challenge", day },
              })
            }
          />
        )
      }
    >
      {enrollment ? (
        <ChallengeStanding enrollment={enrollment} results={results} />
      ) : (
        <ChallengeIntro />
      )}
      {finished.length > 0 && (
        <View style={styles.section}>
          <SectionHeading title={t("finish.earlier")} />
          <Group>
            {finished.map(({ enrollmentId, localDay }) => (
              <Row
                key={enrollmentId}
                icon={Trophy}
                label={t("finish.results")}
                hint={format.day(localDay, "long")}
                onPress={() =>
                  navigation.navigate("ChallengeFinish", { enrollmentId })
                }
              />
            ))}
          </Group>
        </View>
      )}
      <ChallengeWeeks enrollment={enrollment} results={results} />
      {day !== null && (
        <Button
          variant="dangerPlain"
          size="medium"
          label={t("leave")}
          onPress={() => void leave()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
