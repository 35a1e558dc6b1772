import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../../components";
import { CHART_RANGES, type ChartRange } from "../../../training/trends";

interface RangeControlProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeControl(props: RangeControlProps): ReactElement {
  const { t } = useTranslation("charts");
  return (
    <SegmentedControl
      label={t("range.label")}
      options={CHART_RANGES.map((value) => ({
        value,
        label: t(`range.${value}`),
      }))}
      {...props}
    />
  );
}
