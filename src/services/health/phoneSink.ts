import * as HealthConnect from "react-native-health-connect";
import { createHealthConnectSink } from "./healthConnectSink";
import type { HealthSink } from "./types";

/** Android's sink. iOS has its own file, since each library loads on one platform only. */
export function createPhoneHealthSink(): HealthSink {
  return createHealthConnectSink(HealthConnect, Date.now);
}
