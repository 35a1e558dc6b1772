import type { HealthKitLibrary } from "../../../src/services/health/healthKitSink";

interface Sample {
  type: string;
  kcal: number | undefined;
  start: Date;
  end: Date;
  activity?: number;
  metadata: Record<string, unknown> | undefined;
}

export interface HealthKitDouble {
  library: HealthKitLibrary;
  available: boolean;
  /** The types that the user leaves off in the permission sheet. */
  refused: string[];
  /** The workout is saved, and adding its samples then fails. */
  failsHalfway: boolean;
  requests: unknown[];
  samples: Sample[];
}

export function createHealthKitDouble(): HealthKitDouble {
  const kit: HealthKitDouble = {
    available: true,
    refused: [],
    failsHalfway: false,
    requests: [],
    samples: [],
    library: {
      AuthorizationStatus: { notDetermined: 0, sharingAuthorized: 2 },
      WorkoutActivityType: { traditionalStrengthTraining: 50 },
      isHealthDataAvailable: () => kit.available,
      authorizationStatusFor(type) {
        if (kit.requests.length === 0) return 0;
        return kit.refused.includes(type) ? 1 : 2;
      },
      async requestAuthorization(request) {
        kit.requests.push(request);
        return true;
      },
      async saveWorkoutSample(
        activity,
        quantities,
        start,
        end,
        totals,
        metadata,
      ) {
        kit.samples.push({
          type: "HKWorkoutTypeIdentifier",
          activity,
          kcal: totals?.energyBurned,
          start,
          end,
          metadata,
        });
        if (kit.failsHalfway)
          throw new Error("Protected health data is inaccessible");
        for (const {
          quantityType,
          quantity,
          unit,
          startDate,
          endDate,
        } of quantities) {
          const kcal = unit === "kcal" ? quantity : undefined;
          kit.samples.push({
            type: quantityType,
            kcal,
            start: startDate,
            end: endDate,
            metadata,
          });
        }
      },
      async deleteObjects(type, { metadata: filter }) {
        if (!filter)
          throw new Error("Unable to create predicate for deleting objects");
        const matches = kit.samples.filter((sample) => {
          const value = sample.metadata?.[filter.withMetadataKey];
          // A filter without a value matches every sample that has the key.
          return (
            sample.type === type &&
            value !== undefined &&
            value === (filter.value ?? value)
          );
        });
        kit.samples = kit.samples.filter((sample) => !matches.includes(sample));
        return matches.length;
      },
    },
  };
  return kit;
}
