import type {
  HealthConnectRecord,
  Permission,
} from "react-native-health-connect";
import type { HealthConnectLibrary } from "../../../src/services/health/healthConnectSink";

export interface HealthConnectDouble {
  library: HealthConnectLibrary;
  sdkStatus: number;
  /** The record types that the user leaves off in the permission dialog. */
  refused: string[];
  granted: Permission[];
  dialogCount: number;
  records: HealthConnectRecord[];
}

const SDK_AVAILABLE = 3;

export function createHealthConnectDouble(): HealthConnectDouble {
  let initialized = false;

  function requireClient(): void {
    if (!initialized) throw new Error("CLIENT_NOT_INITIALIZED");
  }

  function find(
    type: string,
    clientId: string | undefined,
  ): HealthConnectRecord | undefined {
    if (clientId === undefined) return undefined;
    return phone.records.find(
      (record) =>
        record.recordType === type &&
        record.metadata?.clientRecordId === clientId,
    );
  }

  function getVersion(record: HealthConnectRecord): number {
    return record.metadata?.clientRecordVersion ?? 0;
  }

  const phone: HealthConnectDouble = {
    sdkStatus: SDK_AVAILABLE,
    refused: [],
    granted: [],
    dialogCount: 0,
    records: [],
    library: {
      SdkAvailabilityStatus: { SDK_AVAILABLE },
      ExerciseType: { STRENGTH_TRAINING: 70 },
      getSdkStatus: async () => phone.sdkStatus,
      async initialize() {
        if (phone.sdkStatus !== SDK_AVAILABLE)
          throw new Error("SERVICE_UNAVAILABLE");
        initialized = true;
        return true;
      },
      async getGrantedPermissions() {
        requireClient();
        return phone.granted;
      },
      async requestPermission(permissions) {
        requireClient();
        phone.dialogCount += 1;
        phone.granted = (permissions as Permission[]).filter(
          ({ recordType }) => !phone.refused.includes(recordType),
        );
        return phone.granted;
      },
      async insertRecords(records) {
        requireClient();
        if (new Set(records.map((record) => record.recordType)).size !== 1) {
          throw new Error("All records must have the same type");
        }
        for (const record of records) {
          const earlier = find(
            record.recordType,
            record.metadata?.clientRecordId,
          );
          if (earlier && getVersion(earlier) >= getVersion(record)) continue;
          phone.records = [
            ...phone.records.filter((other) => other !== earlier),
            record,
          ];
        }
        return records.map(() => "assigned-by-health-connect");
      },
      async deleteRecordsByUuids(type, _recordIds, clientIds) {
        requireClient();
        for (const clientId of clientIds) {
          const record = find(type, clientId);
          if (!record) throw new Error("UNDERLYING_ERROR");
          phone.records = phone.records.filter((other) => other !== record);
        }
      },
      openHealthConnectSettings: () => undefined,
    },
  };
  return phone;
}
