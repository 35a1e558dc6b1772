import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LEVELS } from "../../catalog/types";
import {
  Field,
  FooterTray,
  SegmentedControl,
  TextField,
} from "../../components";
import { DEFAULT_PROFILE } from "../../store/profile/selectors";
import { useBodyWeightField } from "../screens/settings/useBodyWeightField";
import { Step, type StepProps } from "./Step";

export function AboutYouStep({
  flow,
  profile,
  change,
}: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "settings", "common"]);
  const { field, reading, submit } = useBodyWeightField(
    profile.bodyWeightKg,
    (bodyWeightKg) => flow.next({ bodyWeightKg }),
  );

  function keepTypedWeight(): void {
    if (reading !== "invalid") change({ bodyWeightKg: reading });
  }

  function skip(): void {
    const { bodyWeightKg, experience } = DEFAULT_PROFILE;
    flow.next({ bodyWeightKg, experience });
  }

  return (
    <Step
      flow={flow}
      title={t("you.title")}
      subtitle={t("you.subtitle")}
      footer={
        <FooterTray
          secondary={{ label: t("common:skip"), onPress: skip }}
          primary={{ label: t("you.finish"), onPress: submit }}
        />
      }
    >
      <TextField onBlur={keepTypedWeight} {...field} />
      <Field
        label={t("settings:experience.label")}
        hint={t(`settings:experience.${profile.experience}`)}
      >
        <SegmentedControl
          label={t("settings:experience.label")}
          options={LEVELS.map((value) => ({
            value,
            label: t(`common:level.${value}`),
          }))}
          value={profile.experience}
          onChange={(experience) => change({ experience })}
        />
      </Field>
    </Step>
  );
}
