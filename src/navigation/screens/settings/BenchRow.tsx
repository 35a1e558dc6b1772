import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";
import { SwitchRow, type ShapeProps } from "../../../components";
import type { ProfileEditor } from "./useProfileEditor";

export function BenchRow({ profile, change }: ProfileEditor): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <SwitchRow
      label={t("bench.label")}
      hint={t("bench.hint")}
      icon={Bench}
      value={profile.hasBench}
      onChange={(hasBench) => change({ hasBench })}
    />
  );
}

/** Drawn to match the icon set, which has no bench. */
function Bench({ size, color, strokeWidth, style }: ShapeProps): ReactElement {
  return (
    <Svg
      aria-hidden
      style={style}
      width={size}
      height={size}
      viewBox="0 0 24 24"
    >
      <Path
        d="M3 5l9 8h9M7.5 9l-2 10M18 13v6M3 19h6M15 19h6"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
