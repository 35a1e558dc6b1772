import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../theme";
import { MARK_VIEW_BOX, getMarkPaths } from "./mark";
import { Text } from "./Text";

const NAME = "Detent";

interface LogoProps {
  size?: number;
  /** Sets the app's name beside the mark. */
  withName?: boolean;
}

export function Logo({ size = 32, withName }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={NAME}
      style={[styles.logo, { gap: size / 4 }]}
    >
      <Svg width={size} height={size} viewBox={MARK_VIEW_BOX}>
        {getMarkPaths(colors.ink, colors.musclePrimary).map((path) => (
          <Path
            key={path.d}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...path}
          />
        ))}
      </Svg>
      {withName && (
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{ fontSize: size * 0.68, lineHeight: size }}
        >
          {NAME}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: "row", alignItems: "center" },
});
