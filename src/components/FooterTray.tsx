import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { space, useTheme } from "../theme";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";

interface FooterTrayProps {
  secondary?: ButtonProps;
  primary: ButtonProps;
}

/** Two equal buttons for a screen's footer, plain and then filled. */
export function FooterTray({
  secondary,
  primary,
}: FooterTrayProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.tray, { boxShadow: `0 4px 16px ${colors.shadow}` }]}>
      {secondary && (
        <Button
          variant="plain"
          size="medium"
          style={styles.half}
          {...secondary}
        />
      )}
      <Button size="medium" style={styles.half} {...primary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: "row",
    gap: space.xs,
    padding: 5,
    marginHorizontal: -space.sm,
  },
  half: { flex: 1 },
});
