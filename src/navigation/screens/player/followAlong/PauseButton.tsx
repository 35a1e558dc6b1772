import Pause from "lucide-react-native/icons/pause";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Touchable } from "../../../../components";
import { followAlongPaused } from "../../../../store/followAlong/slice";
import { useAppDispatch } from "../../../../store/hooks";
import { space } from "../../../../theme";

export function PauseButton(): ReactElement {
  const { t } = useTranslation("coach");
  const dispatch = useAppDispatch();
  return (
    <Button
      testID="pause"
      variant="soft"
      size="small"
      icon={Pause}
      label={t("pauseHint")}
      style={styles.button}
      onPress={() => dispatch(followAlongPaused())}
    />
  );
}

/** Covers the Player's body and its gutters. Screen readers use `PauseButton` instead. */
export function PauseOverlay(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Touchable
      aria-hidden
      focusable={false}
      style={styles.overlay}
      onPress={() => dispatch(followAlongPaused())}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -space.xs, paddingHorizontal: space.sm },
  overlay: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -space.gutter,
    right: -space.gutter,
  },
});
