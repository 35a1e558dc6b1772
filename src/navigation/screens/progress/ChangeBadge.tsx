import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../../components";

interface ChangeBadgeProps {
  by: number;
  /** Writes the size of the change, which it is given without its sign. */
  write: (amount: number) => string;
}

/** A gain is green. A loss is only grey: a lighter day is no fault. */
export function ChangeBadge({ by, write }: ChangeBadgeProps): ReactElement {
  return by > 0 ? (
    <Badge
      tone="live"
      icon={TrendingUp}
      label={`+${write(by)}`}
      style={styles.badge}
    />
  ) : (
    <Badge icon={TrendingDown} label={`−${write(-by)}`} style={styles.badge} />
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: "center" } });
