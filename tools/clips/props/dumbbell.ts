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

/** Distance to the dumbbell's envelope, for the collision checks. */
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
