import Slider from "@react-native-community/slider";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../hooks/useFormat";
import { useServices } from "../hooks/useServices";
import { size, space, useTheme } from "../theme";
import { clamp, REST_SEC } from "../training/limits";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const SLIDER_STEP_SEC = 5;
const BUTTON_STEP_SEC = 15;

interface RestLengthControlProps {
  /** In seconds. */
  value: number;
  /** Follows a tap, the end of a drag or a screen reader's change. The new length shows until its promise settles. */
  onChange: (seconds: number) => unknown;
  /** Shows the length as a large numeral instead of a caption. */
  large?: boolean;
  /** Replaces the slider and the caption, where they do not fit. The control then fills its height. */
  center?: ReactNode;
}

export function RestLengthControl({
  value,
  onChange,
  large,
  center,
}: RestLengthControlProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const [unsaved, setUnsaved] = useState<number | null>(null);
  const { device, haptics } = useServices();
  const isDraggingRef = useRef(false);
  const seconds = unsaved ?? value;
  const length = format.clock(seconds);
  const fillStyle = center ? styles.fill : null;

  function showLength(next: number): void {
    if (next !== seconds) haptics.tick();
    setUnsaved(next);
  }

  async function saveLength(requestedSec: number): Promise<void> {
    const next = clamp(requestedSec, REST_SEC);
    showLength(next);
    device.announce(t("restLength.spoken", { seconds: next }));
    await Promise.resolve(onChange(next)).finally(() =>
      setUnsaved((latest) => (latest === next ? null : latest)),
    );
  }

  return (
    <View style={[styles.control, fillStyle]}>
      {!center && (
        <Text
          align="center"
          variant={large ? "numeral" : "caption"}
          tone={large ? "ink" : "muted"}
        >
          {large ? length : `${t("restLength.label")} · ${length}`}
        </Text>
      )}
      <View style={[styles.line, fillStyle]}>
        <IconButton
          icon={Minus}
          variant="soft"
          isRepeatable
          label={t("restLength.shorter", { seconds: BUTTON_STEP_SEC })}
          disabled={seconds <= REST_SEC.min}
          onPress={() => void saveLength(seconds - BUTTON_STEP_SEC)}
        />

        {center ?? (
          <Slider
            // The native slider ignores `aria-label`.
            accessibilityLabel={t("restLength.label")}
            aria-valuemin={REST_SEC.min}
            aria-valuemax={REST_SEC.max}
            aria-valuenow={seconds}
            minimumValue={REST_SEC.min}
            maximumValue={REST_SEC.max}
            step={SLIDER_STEP_SEC}
            value={seconds}
            tapToSeek
            onSlidingStart={() => {
              isDraggingRef.current = true;
            }}
            onValueChange={(sliderSec) => {
              // A screen reader changes the value without a drag.
              if (isDraggingRef.current) showLength(sliderSec);
              else void saveLength(sliderSec);
            }}
            onSlidingComplete={(sliderSec) => {
              isDraggingRef.current = false;
              void saveLength(sliderSec);
            }}
            minimumTrackTintColor={colors.ink}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.ink}
            style={styles.slider}
          />
        )}

        <IconButton
          icon={Plus}
          variant="soft"
          isRepeatable
          label={t("restLength.longer", { seconds: BUTTON_STEP_SEC })}
          disabled={seconds >= REST_SEC.max}
          onPress={() => void saveLength(seconds + BUTTON_STEP_SEC)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: "stretch" },
  fill: { flexGrow: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  slider: { flex: 1, height: size.target },
});
