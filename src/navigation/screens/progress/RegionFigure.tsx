import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MuscleFigure } from "../../../components/exercise";
import {
  REGION_MUSCLES,
  type RegionSetCount,
} from "../../../training/history/balance";

interface RegionFigureProps {
  setCounts: readonly RegionSetCount[];
  /** The number of sets that gives a group its full color. */
  fullSetCount: number;
  width: number;
}

export function RegionFigure({
  setCounts,
  fullSetCount,
  width,
}: RegionFigureProps): ReactElement {
  const intensity = Object.fromEntries(
    setCounts.flatMap(({ region, setCount }) =>
      REGION_MUSCLES[region].map((muscle) => [
        muscle,
        Math.min(1, setCount / fullSetCount),
      ]),
    ),
  );
  return (
    <View style={styles.figure}>
      <MuscleFigure intensity={intensity} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: "center" } });
