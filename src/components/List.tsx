import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { useScrollable } from "../hooks/useScrollable";

/** The list that fills a `<Screen scroll={false}>` or a `<Sheet tall>`. */
export function List<Item>(props: FlatListProps<Item>): ReactElement {
  const scrollProps = useScrollable();
  return (
    <FlatList keyboardShouldPersistTaps="handled" {...scrollProps} {...props} />
  );
}
