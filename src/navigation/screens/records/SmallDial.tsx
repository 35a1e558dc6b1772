import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { getTickProps } from "../../../components/dialGeometry";
import { useTheme } from "../../../theme";
import { toWeightKey } from "../../../training/equipment/weights";
import type { DialSteps } from "../../../training/types";

const SIZE = 46;
const TICK = { innerRadius: 15, outerRadius: 21, width: 2.5 };

interface SmallDialProps {
  dial: DialSteps;
  heaviestKg: number;
}

/** The dial, filled up to `heaviestKg`. Decorative: the text beside it gives the weight. */
export function SmallDial({ dial, heaviestKg }: SmallDialProps): ReactElement {
  const { colors } = useTheme();
  const nextIndex = dial.filter(
    (stepKg) => toWeightKey(stepKg) <= toWeightKey(heaviestKg),
  ).length;

  function getColor(index: number): string {
    if (index === nextIndex) return colors.live;
    return index < nextIndex ? colors.ink : colors.track;
  }

  return (
    <View aria-hidden>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
      >
        {dial.map((stepKg, index) => (
          <Line
            key={stepKg}
            {...getTickProps(index, dial.length, TICK)}
            stroke={getColor(index)}
          />
        ))}
      </Svg>
    </View>
  );
}
