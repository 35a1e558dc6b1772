import type * as HealthConnect from "react-native-health-connect";
import type { Instant } from "../../training/types";
import type { HealthAccess, HealthSink } from "./types";

export type HealthConnectLibrary = Pick<
  typeof HealthConnect,
  | "getSdkStatus"
  | "initialize"
  | "getGrantedPermissions"
  | "requestPermission"
  | "insertRecords"
  | "deleteRecordsByUuids"
  | "openHealthConnectSettings"
> & {
  SdkAvailabilityStatus: Pick<
    typeof HealthConnect.SdkAvailabilityStatus,
    "SDK_AVAILABLE"
  >;
  ExerciseType: Pick<typeof HealthConnect.ExerciseType, "STRENGTH_TRAINING">;
};

const TYPES = ["ExerciseSession", "ActiveCaloriesBurned"] as const;

export function createHealthConnectSink(
  library: HealthConnectLibrary,
  now: () => Instant,
): HealthSink {
  async function access(): Promise<HealthAccess> {
    const status = await library.getSdkStatus();
    if (status !== library.SdkAvailabilityStatus.SDK_AVAILABLE)
      return "unavailable";
    await library.initialize();
    const granted = await library.getGrantedPermissions();
    const writable = TYPES.every((type) =>
      granted.some(
        ({ accessType, recordType }) =>
          accessType === "write" && recordType === type,
      ),
    );
    // Health Connect does not tell a refusal from a question never asked.
    return writable ? "granted" : "denied";
  }

  return {
    dashboard: "healthConnect",
    checkPermission: access,
    async requestPermission() {
      if ((await access()) === "denied") {
        await library.requestPermission(
          TYPES.map((recordType) => ({ accessType: "write", recordType })),
        );
      }
      return access();
    },
    async saveWorkout({ id, start, end, calories }) {
      const shared = {
        startTime: new Date(start).toISOString(),
        endTime: new Date(end).toISOString(),
        // Under one client id, the higher version replaces the lower.
        metadata: { clientRecordId: id, clientRecordVersion: now() },
      };
      await library.initialize();
      // One call takes records of one type only.
      await library.insertRecords([
        {
          ...shared,
          recordType: "ExerciseSession",
          exerciseType: library.ExerciseType.STRENGTH_TRAINING,
        },
      ]);
      await library.insertRecords([
        {
          ...shared,
          recordType: "ActiveCaloriesBurned",
          energy: { value: calories, unit: "kilocalories" },
        },
      ]);
      return id;
    },
    async delete(recordId) {
      await library.initialize();
      // Side by side: a half that is missing may reject, and the other must still go.
      await Promise.all(
        TYPES.map((type) => library.deleteRecordsByUuids(type, [], [recordId])),
      );
    },
    openSettings: async () => library.openHealthConnectSettings(),
  };
}
