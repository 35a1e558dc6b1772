import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { PANEL_COLORS } from "../panel/colors";
import { useObserved } from "../panel/parts";
import { createObservable } from "../standIns/observable";

export const isDatabaseLocked = createObservable(false);

/** A browser lets one tab at a time open the database file. */
export function SecondTabNotice(): ReactNode {
  return (
    useObserved(isDatabaseLocked) && (
      <Text role="alert" style={styles.notice}>
        Is the preview open in another tab? Close it first: only one tab can use
        the database.
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    position: "absolute",
    top: 110,
    left: 20,
    right: 20,
    borderRadius: 16,
    padding: 20,
    fontSize: 15,
    color: PANEL_COLORS.text,
    backgroundColor: PANEL_COLORS.page,
  },
});
