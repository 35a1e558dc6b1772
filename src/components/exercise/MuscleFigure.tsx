import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Body, { type Slug } from "react-native-body-highlighter";
import { interpolateColor } from "react-native-reanimated";
import { SECONDARY, type MuscleIntensity } from "../../catalog/muscles";
import { MUSCLES, type Muscle } from "../../catalog/types";
import { useTheme } from "../../theme";

/** The library draws each side this wide, and twice as high. */
const SIDE_WIDTH = 200;
/** Any work at all has to stand out from an idle muscle. */
const FAINTEST = 0.25;

// Parts with no muscle of ours are listed too, or they would keep the library's grey.
const FRONT: Record<Slug, Muscle[]> = {
  chest: ["chest"],
  abs: ["abs"],
  obliques: ["obliques", "serratus"],
  trapezius: ["traps"],
  deltoids: ["frontDelt", "sideDelt"],
  biceps: ["biceps"],
  triceps: ["triceps"],
  forearm: ["forearms"],
  "upper-back": ["lats", "upperBack"],
  "lower-back": ["lowerBack"],
  gluteal: ["glutes"],
  quadriceps: ["quads"],
  adductors: ["adductors"],
  hamstring: ["hamstrings"],
  calves: ["calves"],
  head: [],
  hair: [],
  neck: [],
  hands: [],
  knees: [],
  tibialis: [],
  ankles: [],
  feet: [],
};

const PARTS: Record<"front" | "back", typeof FRONT> = {
  front: FRONT,
  back: {
    ...FRONT,
    trapezius: ["traps", "upperBack"],
    deltoids: ["rearDelt", "sideDelt"],
  },
};

interface MuscleFigureProps {
  intensity: MuscleIntensity;
  /** Of front and back together. They fill a square. */
  width: number;
}

function BodySides({ intensity, width }: MuscleFigureProps): ReactElement[] {
  const { colors } = useTheme();

  function getPartColor(muscles: Muscle[]): string {
    const work = Math.max(
      0,
      ...muscles.map((muscle) => intensity[muscle] ?? 0),
    );
    if (work === 0) return colors.muscleIdle;
    return interpolateColor(
      Math.max(FAINTEST, work),
      [0, SECONDARY, 1],
      [colors.muscleIdle, colors.muscleSecondary, colors.musclePrimary],
    );
  }

  return (["front", "back"] as const).map((side) => (
    <Body
      key={side}
      side={side}
      scale={width / 2 / SIDE_WIDTH}
      border="none"
      data={Object.entries(PARTS[side]).map(([slug, muscles]) => ({
        slug: slug as Slug,
        color: getPartColor(muscles),
      }))}
    />
  ));
}

export function MuscleFigure({
  intensity,
  width,
}: MuscleFigureProps): ReactElement {
  const { t } = useTranslation(["exercise", "common"]);
  // The drawing has about 160 paths, so it mounts and updates in a background render.
  const drawnIntensity = useDeferredValue<MuscleIntensity | null>(
    intensity,
    null,
  );
  const getWork = (muscle: Muscle): number => intensity[muscle] ?? 0;
  const worked = MUSCLES.filter(getWork)
    .sort((a, b) => getWork(b) - getWork(a))
    .map((muscle) => t(`common:muscle.${muscle}`));

  return (
    <View
      accessible
      role="img"
      aria-label={
        worked.length > 0
          ? t("figure", { muscles: worked.join(", ") })
          : t("idleFigure")
      }
    >
      <View aria-hidden style={[styles.sides, { width, height: width }]}>
        {drawnIntensity && (
          <BodySides intensity={drawnIntensity} width={width} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Each drawn part would otherwise take the taps meant for what holds the figure.
  sides: { flexDirection: "row", pointerEvents: "none" },
});
