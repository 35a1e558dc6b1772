import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "../../../theme";

/** Decorative, so it takes the record fill colour rather than the darker text tone. */
export function RecordStar({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Star size={size} color={colors.record} fill={colors.record} />
    </View>
  );
}
