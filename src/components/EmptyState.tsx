import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space, useTheme } from "../theme";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Icon, type IconShape } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps extends ViewProps {
  icon?: IconShape;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  style,
  ...rest
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card variant="dashed" style={[styles.box, style]} {...rest}>
      {icon && (
        <View style={[styles.circle, { backgroundColor: colors.soft }]}>
          <Icon icon={icon} size={24} />
        </View>
      )}
      <Text variant="label" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="bodySmall" tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button size="small" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", gap: space.xs, padding: space.xl },
  circle: { padding: 14, marginBottom: space.sm, borderRadius: radius.round },
  action: { marginTop: space.md },
});
