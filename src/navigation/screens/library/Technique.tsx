import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import {
  Card,
  Divider,
  Icon,
  NumberBadge,
  Text,
  type IconShape,
} from "../../../components";
import { space } from "../../../theme";

export function Technique({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation("library");
  return (
    <Card style={styles.card}>
      {exercise.bundled && <Text>{exercise.setup}</Text>}
      <View role="list" style={styles.cues}>
        {exercise.cues.map((cue, index) => (
          <View key={index} role="listitem" style={[styles.line, styles.cue]}>
            <NumberBadge value={index + 1} />
            <Text variant="row" style={styles.words}>
              {cue}
            </Text>
          </View>
        ))}
      </View>
      {exercise.bundled && (
        <>
          <Divider />
          <Tip icon={Wind} title={t("breathing")} text={exercise.breathing} />
          <Tip
            icon={TriangleAlert}
            title={t("mistake")}
            text={exercise.mistake}
          />
        </>
      )}
    </Card>
  );
}

interface TipProps {
  icon: IconShape;
  title: string;
  text: string;
}

function Tip({ icon, title, text }: TipProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} />
      </View>
      <View style={styles.words}>
        <Text variant="labelSmall">{title}</Text>
        <Text variant="bodySmall" tone="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cues: { gap: 10 },
  card: { gap: space.lg },
  line: { flexDirection: "row", gap: space.md },
  cue: { alignItems: "center" },
  icon: { paddingHorizontal: space.xs },
  words: { flex: 1 },
});
