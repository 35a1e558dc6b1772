import { useToday } from "../../../hooks/useToday";
import { useAppSelector } from "../../../store/hooks";
import { useLatestImportedWorkoutsQuery } from "../../../store/routines/reads";
import {
  selectRoutineOffers,
  type RoutineOffer,
} from "../../../store/routines/selectors";

interface RoutineOffersRead {
  /** Undefined while the workouts are being read, and after a failed read. */
  offers: RoutineOffer[] | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function useRoutineOffers(): RoutineOffersRead {
  const { data, isFetching, isError, refetch } =
    useLatestImportedWorkoutsQuery(useToday());
  const offers = useAppSelector((state) =>
    data && !isFetching ? selectRoutineOffers(state, data) : undefined,
  );
  return { offers, isError, refetch };
}
