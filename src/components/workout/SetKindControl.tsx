import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SET_KINDS, type SetKind } from "../../training/types";
import { SegmentedControl } from "../SegmentedControl";

interface SetKindControlProps {
  value: SetKind;
  onChange: (kind: SetKind) => void;
}

export function SetKindControl(props: SetKindControlProps): ReactElement {
  const { t } = useTranslation("sets");
  return (
    <SegmentedControl
      label={t("kindLabel")}
      options={SET_KINDS.map((kind) => ({
        value: kind,
        label: t(`kind.${kind}`),
      }))}
      {...props}
    />
  );
}
