import { useColorScheme } from "react-native";

const LIGHT = {
  text: "#000000",
  muted: "#66666B",
  surface: "#F4F4F5",
  fill: "#E3E3E6",
  tint: "#0066DD",
  onTint: "#FFFFFF",
  destructive: "#C4160C",
  scrim: "#00000055",
};

const DARK: typeof LIGHT = {
  ...LIGHT,
  text: "#FFFFFF",
  muted: "#A8A8AE",
  surface: "#252527",
  fill: "#363639",
  destructive: "#FF8078",
  scrim: "#00000099",
};

/** Approximates the colors of iOS controls. */
export function useSystemColors(): typeof LIGHT {
  return useColorScheme() === "dark" ? DARK : LIGHT;
}
