import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, useIsVisible } from "../../../components";
import { RestLengthControl } from "../../../components/RestLengthControl";
import { useFormat } from "../../../hooks/useFormat";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { setRestLength } from "../../../store/workout/planThunks";
import { selectFreshRecord } from "../../../store/workout/selectors";
import type { Plan } from "../../../training/types";
import { RestRing } from "./RestRing";

export function RestView({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation("player");
  const format = useFormat();
  const write = useWrite();
  const isVisible = useIsVisible();
  const record = useAppSelector(selectFreshRecord);
  return (
    <>
      {isVisible && record && (
        <Badge
          testID="live-record"
          tone="record"
          icon={Star}
          label={t("newRecord", { lift: format.set(record) })}
          style={styles.record}
        />
      )}
      <RestRing plan={plan} />
      <RestLengthControl
        value={plan.restSec}
        onChange={(seconds) => void write(setRestLength(seconds))}
      />
    </>
  );
}

const styles = StyleSheet.create({ record: { alignSelf: "center" } });
