import ArrowUp from "lucide-react-native/icons/arrow-up";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, IconButton, NumberBadge, Text } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectTemplates } from "../../../store/profile/selectors";
import { radius, space } from "../../../theme";
import { moveElement } from "../../../utils/collections";

interface RotationOrderProps {
  templateIds: readonly string[];
  onChange: (templateIds: string[]) => void;
}

export function RotationOrder({
  templateIds,
  onChange,
}: RotationOrderProps): ReactNode {
  const { t } = useTranslation("programList");
  const templates = useAppSelector(selectTemplates);
  return templateIds.map((templateId, index) => {
    const name = templates.find(({ id }) => id === templateId)?.name;
    return (
      <Card
        key={templateId}
        testID="rotation-row"
        padded={false}
        style={styles.row}
      >
        <NumberBadge value={index + 1} />
        <Text variant="row" style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={t("moveUp", { name })}
          variant="plain"
          disabled={index === 0}
          onPress={() => onChange(moveElement(templateIds, index, index - 1))}
        />
        <IconButton
          icon={X}
          label={t("remove", { name })}
          variant="plain"
          onPress={() => onChange(templateIds.toSpliced(index, 1))}
        />
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.row,
  },
  name: { flex: 1, marginLeft: space.md },
});
