import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../../components";

interface ChangeBadgeProps {
  by: number;
  isImprovement?: boolean;
  /** Writes the size of the change, which it is given without its sign. */
  write: (amount: number) => string;
}

/** A gain is green. A loss is only grey: a lighter day is no fault. */
export function ChangeBadge({
  by,
  isImprovement = by > 0,
  write,
}: ChangeBadgeProps): ReactElement {
  return (
    <Badge
      tone={isImprovement ? "live" : undefined}
      icon={by > 0 ? TrendingUp : TrendingDown}
      label={`${by > 0 ? "+" : "−"}${write(Math.abs(by))}`}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: "center" } });
