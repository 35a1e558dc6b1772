import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { useTheme } from "../theme";
import { RootStack } from "./RootStack";

const Container = createStaticNavigation(RootStack);

export function Navigation(): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);
  return <Container theme={theme} />;
}
