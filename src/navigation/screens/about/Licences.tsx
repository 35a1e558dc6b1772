import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, Screen, Sheet, Text } from "../../../components";
import licences from "./licences.json";

type Package = (typeof licences.packages)[number];

export function Licences(): ReactElement {
  const { t } = useTranslation("about");
  const [opened, setOpened] = useState<Package | null>(null);
  return (
    <Screen title={t("licences")}>
      <Group>
        {licences.packages.map((entry) => (
          <Row
            key={entry.name}
            label={entry.name}
            hint={entry.licence}
            onPress={() => setOpened(entry)}
          />
        ))}
      </Group>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="bodySmall" tone="muted">
            {licences.texts[opened.text]}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
