import { useEffect, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { duration, space } from "../../theme";
import { Button, type ButtonProps } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";
import { ModalFrame } from "./ModalFrame";
import { Portal, useIsPortalOpen } from "./Portal";

export interface DialogProps {
  title: string;
  message?: string;
  /** Stands above the title, as a large numeral does. */
  header?: ReactNode;
  /** Stacked in this order. All but the first are soft unless they say otherwise. */
  actions: ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

/** For a choice among several actions. A yes or no is `useConfirm`. */
export function Dialog(props: DialogProps): ReactElement {
  return (
    <Portal>
      <DialogLayer {...props} />
    </Portal>
  );
}

function DialogLayer({
  title,
  message,
  header,
  actions,
  onClose,
  children,
}: DialogProps): ReactElement {
  const isOpen = useIsPortalOpen();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(Number(isOpen), { duration: duration.exit })),
    [isOpen, progress],
  );
  const grow = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.96 + 0.04 * progress.get() }],
  }));

  return (
    <ModalFrame label={title} onDismiss={onClose} progress={progress}>
      <Animated.View style={[styles.box, grow]}>
        <Card padded={false} style={styles.card}>
          <ScrollView
            testID="modal-content"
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
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: "center",
    width: "88%",
    maxWidth: 340,
    flexShrink: 1,
    marginBottom: 48,
  },
  card: { flexShrink: 1 },
  content: { gap: space.sm, padding: space.gutter, paddingTop: space.xl },
  actions: { gap: space.sm, marginTop: space.md },
});
