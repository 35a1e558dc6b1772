import type { ReactElement } from "react";
import Svg, { Circle, G, Rect } from "react-native-svg";
import { useTheme } from "../../../theme";

const PLATE_HEIGHTS = [84, 76, 66, 54];
const DIAL_NOTCHES = [-10, -4, 2, 8];

interface DumbbellArtProps {
  width: number;
  /** The light on its handle. */
  isLit: boolean;
}

export function DumbbellArt({ width, isLit }: DumbbellArtProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={width * 0.45} viewBox="-100 -45 200 90">
      <Rect x={-86} y={-4} width={172} height={8} fill={colors.faint} />
      <Rect x={-28} y={-9} width={56} height={18} rx={7} fill={colors.ink} />
      <Circle r={4} fill={isLit ? colors.live : colors.faint} />
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`} fill={colors.ink}>
          <Rect x={30} y={-19} width={5} height={38} rx={2.5} />
          {PLATE_HEIGHTS.map((height, index) => (
            <Rect
              key={height}
              x={37 + index * 11.5}
              y={-height / 2}
              width={9.5}
              height={height}
              rx={4}
            />
          ))}
          <Rect x={83} y={-17} width={13} height={34} rx={4} />
          {DIAL_NOTCHES.map((y) => (
            <Rect
              key={y}
              x={86.5}
              y={y}
              width={6}
              height={2}
              rx={1}
              fill={colors.onInk}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
}
