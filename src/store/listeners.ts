import { announceConnectionLoss } from "./cues/connectionLoss";
import { buzzOnSet } from "./cues/haptics";
import { scheduleRestAlert } from "./cues/restAlert";
import { beepAfterRest } from "./cues/restBeep";
import { announceWorkoutEvents } from "./cues/screenReader";
import { coachByVoice } from "./cues/voiceCoach";
import { syncHealth } from "./health/worker";
import { followDumbbell, storeTally } from "./sensor/listeners";
import { refreshAfterEdit } from "./progress/refreshAfterEdit";
import { refreshOwnMaxWeights } from "./setup/freeWeights";
import { mirrorFlags } from "./setup/mirrorFlags";
import type { Listen } from "./types";
import { refreshRecordReads } from "./workout/refreshRecordReads";

/** Every effect that follows an action. Each area registers its own here. */
export const LISTENERS: readonly ((listen: Listen) => void)[] = [
  buzzOnSet,
  beepAfterRest,
  scheduleRestAlert,
  coachByVoice,
  announceWorkoutEvents,
  announceConnectionLoss,
  syncHealth,
  followDumbbell,
  storeTally,
  mirrorFlags,
  refreshRecordReads,
  refreshAfterEdit,
  refreshOwnMaxWeights,
];
