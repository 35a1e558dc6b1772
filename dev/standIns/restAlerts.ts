import type {
  RestAlert,
  RestAlerts,
} from "../../src/services/restAlerts/types";
import { createObservable, type Observable } from "./observable";

export interface MemoryRestAlerts extends RestAlerts {
  scheduled: Observable<RestAlert | null>;
}

export function createMemoryRestAlerts(): MemoryRestAlerts {
  const scheduled = createObservable<RestAlert | null>(null);
  return {
    scheduled,
    schedule: async (alert) => scheduled.set(alert),
    cancel: async () => scheduled.set(null),
  };
}
