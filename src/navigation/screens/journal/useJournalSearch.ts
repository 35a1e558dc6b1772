import { useMemo } from "react";
import type { JournalMatches } from "../../../db/history/journalSearch";
import { useJournalTextsQuery } from "../../../store/history/reads";
import { selectJournalSearch } from "../../../store/history/search";
import { useAppSelector } from "../../../store/hooks";
import { fold } from "../../../utils/text";

interface JournalSearchState {
  /** Undefined without a query, and until the texts have been read. */
  matches: JournalMatches | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** The index is built when the field gains focus, so that the first keystroke does not wait for it. */
export function useJournalSearch(
  query: string,
  isFocused: boolean,
): JournalSearchState {
  const hasQuery = fold(query) !== "";
  const {
    data: texts,
    isError,
    refetch,
  } = useJournalTextsQuery(undefined, { skip: !hasQuery && !isFocused });
  const search = useAppSelector(
    (state) => texts && selectJournalSearch(state, texts),
  );
  const matches = useMemo(
    () => (hasQuery ? search?.(query) : undefined),
    [hasQuery, search, query],
  );
  return { matches, isError, refetch };
}
