import {
  announceConnectionLoss,
  speakConnectionChanges,
} from "./feedback/connectionLoss";
import { buzzOnSet } from "./feedback/haptics";
import { playPaceCues } from "./feedback/paceCues";
import { scheduleRestAlert } from "./feedback/restAlert";
import { beepAfterRest } from "./feedback/restBeep";
import { announceWorkoutEvents } from "./feedback/screenReader";
import { tickOnRestCountdown, tickOnSensedRep } from "./feedback/ticks";
import { playTimerCues } from "./feedback/timerCues";
import { coachByVoice } from "./feedback/voiceCoach";
import { pauseAndResumeFollowAlong } from "./followAlong/listeners";
import { syncHealth } from "./health/worker";
import { followDumbbell } from "./sensor/listeners";
import { mirrorFlags } from "./profile/mirrorFlags";
import {
  followNotificationPermission,
  scheduleTrainingReminders,
  scheduleUnsavedReminder,
} from "./reminders/listeners";
import type { Listen } from "./types";
import {
  followBodyWeight,
  interruptTimer,
  storeDrafts,
} from "./workout/listeners";
import { refreshRecordReads } from "./workout/refreshRecordReads";

/** Every effect that follows an action. Each area registers its own here. */
export const LISTENERS: readonly ((listen: Listen) => void)[] = [
  buzzOnSet,
  tickOnSensedRep,
  tickOnRestCountdown,
  beepAfterRest,
  scheduleRestAlert,
  coachByVoice,
  playPaceCues,
  pauseAndResumeFollowAlong,
  announceWorkoutEvents,
  announceConnectionLoss,
  speakConnectionChanges,
  syncHealth,
  followDumbbell,
  storeDrafts,
  interruptTimer,
  playTimerCues,
  followBodyWeight,
  mirrorFlags,
  followNotificationPermission,
  scheduleTrainingReminders,
  scheduleUnsavedReminder,
  refreshRecordReads,
];
