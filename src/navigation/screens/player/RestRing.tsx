import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useTheme } from "../../../theme";
import type { Plan } from "../../../training/types";
import { useRestSecondsLeft } from "./clocks";

const LARGEST = 290;

/** It grows into whatever height the screen has to spare. */
export function RestRing({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const format = useFormat();
  const seconds = useRestSecondsLeft(plan);
  const [diameter, setDiameter] = useState(0);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) =>
        setDiameter(Math.min(LARGEST, Math.floor(nativeEvent.layout.height)))
      }
    >
      {diameter > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.centred]}>
          <CircularProgress
            size={diameter}
            width={Math.round(diameter / 24)}
            fill={(100 * seconds) / plan.restSec}
            rotation={0}
            lineCap="round"
            tintColor={colors.ink}
            backgroundColor={colors.divider}
          >
            {() => (
              <>
                <Text variant="overline" tone="muted" maxFontSizeMultiplier={1}>
                  {t("rest")}
                </Text>
                <Text
                  role="timer"
                  testID="rest-left"
                  variant="clock"
                  maxFontSizeMultiplier={1}
                  style={{
                    fontSize: diameter * 0.3,
                    lineHeight: diameter * 0.34,
                    letterSpacing: -diameter / 100,
                  }}
                >
                  {format.clock(seconds)}
                </Text>
              </>
            )}
          </CircularProgress>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 120 },
  centred: { alignItems: "center", justifyContent: "center" },
});
