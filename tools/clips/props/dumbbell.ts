import { length } from "../math/scalar";

/** A selector dumbbell whose handle runs along Z and whose flat side faces -Y. */
export const DUMBBELL = {
  handleRadius: 1.6,
  handleEnd: 6.4,
  plateRadii: [8.5, 8.4, 8.1, 7.7, 7.1],
  firstPlate: 7.1,
  platePitch: 1.5,
  /** Height of the handle when the dumbbell stands on its flat side. */
  restHeight: 6.6,
  dialRadius: 5.3,
  dialStart: 14.5,
  dialEnd: 16.8,
};

export const MAX_PLATE_COUNT = DUMBBELL.plateRadii.length;
const PLATE_PAIR_KG = 2.5;

/** The number of plates on each end that depicts `weightKg`. */
export function getPlateCount(weightKg: number): number {
  return Math.min(1 + Math.round(weightKg / PLATE_PAIR_KG), MAX_PLATE_COUNT);
}

/** How much nearer to the handle each dial is than on a fully loaded dumbbell. */
export function getDialInset(plateCount: number): number {
  return (MAX_PLATE_COUNT - plateCount) * DUMBBELL.platePitch;
}

/** Distance to the fully loaded dumbbell's envelope, for the collision checks. */
export function dumbbellDistance(
  x: number,
  y: number,
  signedZ: number,
): number {
  const {
    handleRadius,
    plateRadii,
    firstPlate,
    platePitch,
    restHeight,
    dialRadius,
    dialStart,
    dialEnd,
  } = DUMBBELL;
  const radius = length(x, y);
  const z = Math.abs(signedZ);
  const plate = Math.max(0, Math.floor((z - firstPlate) / platePitch));
  return Math.min(
    Math.max(radius - handleRadius, z - dialEnd),
    Math.max(
      radius - (plateRadii[plate] ?? dialRadius),
      -y - restHeight,
      firstPlate - z,
      z - dialStart,
    ),
    Math.max(radius - dialRadius, firstPlate - z, z - dialEnd),
  );
}
