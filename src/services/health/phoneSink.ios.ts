import * as HealthKit from "@kingstinct/react-native-healthkit";
import { Linking } from "react-native";
import { createHealthKitSink } from "./healthKitSink";
import type { HealthSink } from "./types";

export function createPhoneHealthSink(): HealthSink {
  return createHealthKitSink(HealthKit, Linking);
}
