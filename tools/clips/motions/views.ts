import type { View } from "../motion/types";

export function view(azimuth: number, elevation: number): View {
  return { azimuth, elevation };
}

/** From the thighs up, unless another height is given. */
export function closeUp(azimuth: number, elevation: number, above = 68): View {
  return { azimuth, elevation, above };
}

/** Crops the legs of a figure whose head is towards -Z, at Z = `behind`. */
export function upperBody(
  azimuth: number,
  elevation: number,
  behind: number,
): View {
  return { azimuth, elevation, behind };
}
