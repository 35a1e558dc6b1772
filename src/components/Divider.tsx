import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../theme";

interface DividerProps {
  inset?: number;
  vertical?: boolean;
}

export function Divider({ inset, vertical }: DividerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        vertical ? styles.vertical : styles.horizontal,
        { backgroundColor: colors.divider, marginLeft: inset },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: { alignSelf: "stretch", height: StyleSheet.hairlineWidth },
  vertical: { alignSelf: "stretch", width: StyleSheet.hairlineWidth },
});
