import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import type { Confirmation } from "../../../src/services/systemUi/types";
import { typography } from "../../../src/theme";
import { useObserved } from "../../panel/parts";
import { createObservable } from "../observable";
import { useSystemColors } from "./colors";

interface OpenAlert extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** As on a phone, an alert takes no touches while it appears. */
const PRESENTATION_MS = 350;

const openAlert = createObservable<OpenAlert | null>(null);

export function confirm(confirmation: Confirmation): Promise<boolean> {
  answerAlert(false);
  return new Promise((resolve) => openAlert.set({ ...confirmation, resolve }));
}

function answerAlert(isConfirmed: boolean): void {
  openAlert.get()?.resolve(isConfirmed);
  openAlert.set(null);
}

interface AlertButtonProps {
  label: string;
  answer: boolean;
  destructive?: boolean;
}

function AlertButton({
  label,
  answer,
  destructive,
}: AlertButtonProps): ReactElement {
  const colors = useSystemColors();
  return (
    <Pressable
      role="button"
      testID={answer ? "confirm" : undefined}
      onPress={() => answerAlert(answer)}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.fill, opacity: pressed ? 0.6 : 1 },
      ]}
    >
      <Text
        style={[
          styles.label,
          { color: destructive ? colors.destructive : colors.text },
        ]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function AlertHost(): ReactNode {
  const alert = useObserved(openAlert);
  const colors = useSystemColors();
  const [presentedAlert, setPresentedAlert] = useState<OpenAlert | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setPresentedAlert(alert), PRESENTATION_MS);
    return () => clearTimeout(timer);
  }, [alert]);
  if (!alert) return null;
  const pointerEvents = alert === presentedAlert ? "auto" : "none";
  return (
    <Modal
      transparent
      aria-label={alert.title}
      onRequestClose={() => answerAlert(false)}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.alert, { backgroundColor: colors.surface }]}>
          <View style={styles.text}>
            <Text
              role="heading"
              style={[typography.label, { color: colors.text }]}
            >
              {alert.title}
            </Text>
            {alert.message ? (
              <Text style={[typography.bodySmall, { color: colors.muted }]}>
                {alert.message}
              </Text>
            ) : null}
          </View>
          <View style={[styles.buttons, { pointerEvents }]}>
            <AlertButton label={alert.cancelLabel} answer={false} />
            <AlertButton
              label={alert.confirmLabel}
              answer
              destructive={alert.destructive}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center" },
  alert: { width: 300, gap: 10, padding: 14, borderRadius: 32 },
  text: { gap: 6, padding: 8 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: 48,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: 24,
  },
  label: { ...typography.row, textAlign: "center" },
});
