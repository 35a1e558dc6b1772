import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { ThemeContext, themes } from "../theme";

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const theme = useColorScheme() === "dark" ? themes.dark : themes.light;
  const backgroundColor = theme.colors.page;

  // The window behind the app shows during transitions and under the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <View style={[styles.page, { backgroundColor }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
