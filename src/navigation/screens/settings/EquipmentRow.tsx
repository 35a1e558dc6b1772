import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";
import { Button, Row, Sheet, type ShapeProps } from "../../../components";
import { EquipmentFields } from "./EquipmentFields";
import type { ProfileEditor } from "./useProfileEditor";

export function EquipmentRow({ profile, change }: ProfileEditor): ReactElement {
  const { t } = useTranslation(["equipment", "common"]);
  const [isOpen, setIsOpen] = useState(false);
  const {
    dumbbellCount,
    bench,
    extraEquipment,
    workoutMinutes: minutes,
  } = profile;
  const summary = [
    t(`dumbbells.${dumbbellCount}`),
    t(`benchSummary.${bench}`),
    ...extraEquipment.map((item) => t(`common:equipment.${item}`)),
    ...(minutes === null ? [] : [t("common:minutes", { minutes })]),
  ];
  return (
    <>
      <Row
        label={t("title")}
        hint={summary.join(" · ")}
        icon={Bench}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t("title")}
        subtitle={t("subtitle")}
        onClose={() => setIsOpen(false)}
        footer={
          <Button label={t("common:done")} onPress={() => setIsOpen(false)} />
        }
      >
        <EquipmentFields profile={profile} change={change} />
      </Sheet>
    </>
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
