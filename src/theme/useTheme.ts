import { createContext, use } from "react";
import { palettes, type Colors } from "./colors";

export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
}

export const themes: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", colors: palettes.light },
  dark: { scheme: "dark", colors: palettes.dark },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
