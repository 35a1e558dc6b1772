import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { NO_FILTER, type ExerciseFilter } from "../../catalog/search";
import { ExerciseFilters } from "./ExerciseFilters";
import { ExerciseResults, type ExerciseResultsProps } from "./ExerciseResults";

interface ExerciseBrowserProps extends Omit<
  ExerciseResultsProps,
  "filter" | "onFilter"
> {
  startWith?: Partial<ExerciseFilter>;
}

/** Search and filters over the list of exercises. It reaches to its parent's edges. */
export function ExerciseBrowser({
  startWith,
  ...rest
}: ExerciseBrowserProps): ReactElement {
  const [filter, setFilter] = useState({ ...NO_FILTER, ...startWith });
  return (
    <View style={styles.fill}>
      <ExerciseFilters filter={filter} onChange={setFilter} />
      <ExerciseResults filter={filter} onFilter={setFilter} {...rest} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
