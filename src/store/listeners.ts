import { mirrorFlags } from "./setup/mirrorFlags";
import type { Listen } from "./types";
import { refreshRecordReads } from "./workout/refreshRecordReads";

/** Every effect that follows an action. Each area registers its own here. */
export const LISTENERS: readonly ((listen: Listen) => void)[] = [
  mirrorFlags,
  refreshRecordReads,
];
