import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type FlatListProps } from "react-native";
import { space } from "../theme";
import { List } from "./List";
import { Screen } from "./Screen";
import { ScreenTitle } from "./ScreenTitle";

/** About one screen of cards. */
const BATCH_SIZE = 5;

interface ListScreenProps<Item> extends FlatListProps<Item> {
  title: string;
  actions?: ReactNode;
  /** Goes between the title and the items. */
  header?: ReactNode;
}

/** A screen that is one virtualized list of cards. */
export function ListScreen<Item>({
  title,
  actions,
  header,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <Screen barTitle={title} actions={actions} scroll={false} padded={false}>
      <List
        initialNumToRender={BATCH_SIZE}
        maxToRenderPerBatch={BATCH_SIZE}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={title} />
            {header}
          </View>
        }
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
  },
  header: { gap: space.md },
});
