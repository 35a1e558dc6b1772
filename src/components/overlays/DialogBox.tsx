import { useEffect, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { space } from "../../theme";
import { Button, type ButtonProps } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";
import { ModalFrame } from "./ModalFrame";

export interface DialogBoxProps {
  title: string;
  message?: string;
  /** Stands above the title, as a large numeral does. */
  header?: ReactNode;
  /** Stacked in this order. All but the first are soft unless they say otherwise. */
  actions: ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

export function DialogBox({
  title,
  message,
  header,
  actions,
  onClose,
  children,
  above,
}: DialogBoxProps & { above?: ReactNode }): ReactElement {
  const scale = useSharedValue(0.96);
  useEffect(() => scale.set(withTiming(1, { duration: 180 })), [scale]);
  const grow = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <ModalFrame label={title} onDismiss={onClose} style={styles.frame}>
      <Animated.View style={[styles.box, grow]}>
        <Card padded={false} style={styles.card}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {header}
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text variant="bodySmall" tone="muted" align="center">
                {message}
              </Text>
            ) : null}
            {children}
            <View style={styles.actions}>
              {actions.map((action, index) => (
                <Button
                  key={index}
                  size="medium"
                  variant={index === 0 ? "primary" : "soft"}
                  {...action}
                />
              ))}
            </View>
          </ScrollView>
        </Card>
      </Animated.View>
      {above}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xl,
  },
  box: { width: "100%", maxWidth: 340, flexShrink: 1, marginBottom: 48 },
  card: { flexShrink: 1 },
  content: { gap: space.sm, padding: space.gutter, paddingTop: space.xl },
  actions: { gap: space.sm, marginTop: space.md },
});
