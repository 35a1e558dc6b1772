import type * as HealthKit from "@kingstinct/react-native-healthkit";
import type { Linking } from "react-native";
import type { HealthAccess, HealthSink } from "./types";

export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | "isHealthDataAvailable"
  | "authorizationStatusFor"
  | "requestAuthorization"
  | "deleteObjects"
> & {
  saveWorkoutSample(
    ...args: Parameters<typeof HealthKit.saveWorkoutSample>
  ): Promise<unknown>;
  AuthorizationStatus: Pick<
    typeof HealthKit.AuthorizationStatus,
    "notDetermined" | "sharingAuthorized"
  >;
  WorkoutActivityType: Pick<
    typeof HealthKit.WorkoutActivityType,
    "traditionalStrengthTraining"
  >;
};

const WORKOUT = "HKWorkoutTypeIdentifier";
const ENERGY = "HKQuantityTypeIdentifierActiveEnergyBurned";
const TYPES = [ENERGY, WORKOUT] as const;
const ID_KEY = "HKExternalUUID";

export function createHealthKitSink(
  library: HealthKitLibrary,
  linking: Pick<Linking, "openURL">,
): HealthSink {
  function access(): HealthAccess {
    if (!library.isHealthDataAvailable()) return "unavailable";
    const { notDetermined, sharingAuthorized } = library.AuthorizationStatus;
    const statuses = TYPES.map((type) => library.authorizationStatusFor(type));
    if (statuses.includes(notDetermined)) return "undetermined";
    return statuses.every((status) => status === sharingAuthorized)
      ? "granted"
      : "denied";
  }

  async function remove(id: string): Promise<void> {
    for (const type of TYPES) {
      await library.deleteObjects(type, {
        metadata: { withMetadataKey: ID_KEY, value: id },
      });
    }
  }

  return {
    dashboard: "appleHealth",
    checkPermission: async () => access(),
    async requestPermission() {
      // Its result says that the sheet closed, not what the user chose.
      if (access() === "undetermined")
        await library.requestAuthorization({ toShare: TYPES });
      return access();
    },
    async saveWorkout({ id, start, end, calories }) {
      const startDate = new Date(start);
      const endDate = new Date(end);
      // HealthKit's records cannot be changed, only deleted and written anew.
      await remove(id);
      await library.saveWorkoutSample(
        library.WorkoutActivityType.traditionalStrengthTraining,
        // Active Energy counts samples, and ignores a workout's own total.
        [
          {
            quantityType: ENERGY,
            quantity: calories,
            unit: "kcal",
            startDate,
            endDate,
          },
        ],
        startDate,
        endDate,
        { energyBurned: calories },
        { [ID_KEY]: id },
      );
      return id;
    },
    delete: remove,
    openSettings: () => linking.openURL("x-apple-health://"),
  };
}
