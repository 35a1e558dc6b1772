import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppSelector } from "../../../store/hooks";
import { selectPlayerSensorStatus } from "../../../store/sensor/playerStatus";
import { size, space, type TextVariant } from "../../../theme";

export interface PlayerLayout {
  /** Gives the clip a row of its own, and enlarges the text of the rest view. */
  isTall: boolean;
  fitsSetupWithDial: boolean;
  fitsSliderWithQuestion: boolean;
  cueVariant: TextVariant;
}

function getCueVariant(availableHeight: number): TextVariant {
  if (availableHeight >= 820) return "cueLarge";
  return availableHeight >= 740 ? "row" : "cueSmall";
}

const SENSOR_ROW_HEIGHT = size.target + space.sm;

/** Chooses a layout for the height left after the safe-area insets, the sensor row and the font scale. */
export function usePlayerLayout(): PlayerLayout {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasSensorRow = useAppSelector(
    (state) => selectPlayerSensorStatus(state) !== "hidden",
  );
  const reservedHeight =
    insets.top + insets.bottom + (hasSensorRow ? SENSOR_ROW_HEIGHT : 0);
  const availableHeight = (height - reservedHeight) / Math.max(1, fontScale);
  return {
    isTall: availableHeight >= 700,
    fitsSetupWithDial: availableHeight >= 640,
    fitsSliderWithQuestion: availableHeight >= 740,
    cueVariant: getCueVariant(availableHeight),
  };
}
