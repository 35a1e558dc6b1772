import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Screen, Text } from "../../../components";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { size, space } from "../../../theme";
import { Beacon, type BeaconProps } from "./Beacon";

interface PairingFrameProps {
  beacon: BeaconProps;
  heading: string;
  message: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Every state of pairing is a picture, a heading and what to do next. */
export function PairingFrame({
  beacon,
  heading,
  message,
  footer,
  children,
}: PairingFrameProps): ReactElement {
  const { t } = useTranslation("pairing");
  useAnnouncement(heading);
  return (
    <Screen
      center={
        <Text
          role="heading"
          variant="label"
          align="center"
          style={styles.title}
        >
          {t("title")}
        </Text>
      }
      footer={footer}
    >
      <Beacon {...beacon} />
      <View style={styles.words}>
        <Text role="heading" variant="cardTitle" align="center">
          {heading}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Balances the back button, so that the title is centred on the screen.
  title: { marginRight: size.target + space.sm },
  words: { gap: space.sm, paddingHorizontal: space.sm },
});
