import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FooterTray } from "../../components";
import { DialEditor } from "../screens/settings/DialEditor";
import { ModelCards } from "../screens/settings/ModelCards";
import { Step, type StepProps } from "./Step";

export function ModelStep({ flow, profile, change }: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "common"]);
  const [isEditing, setEditing] = useState(false);
  return (
    <Step
      flow={flow}
      title={t("model.title")}
      subtitle={t("model.subtitle")}
      footer={
        <FooterTray
          secondary={{
            label: t("model.differs"),
            onPress: () => setEditing(true),
          }}
          primary={{ label: t("common:continue"), onPress: () => flow.next() }}
        />
      }
    >
      <ModelCards profile={profile} change={change} />
      {isEditing && (
        <DialEditor
          model={profile.dumbbellModel}
          units={profile.units}
          onClose={() => setEditing(false)}
        />
      )}
    </Step>
  );
}
