import { useEffect, useState } from "react";
import { useServices } from "../../../hooks/useServices";
import type {
  NearbyDumbbell,
  SensorErrorKind,
  SensorError,
} from "../../../services/dumbbell/types";
import { SECOND } from "../../../training/dates";

/** Also keeps restarts under Android's limit of five scans in 30 seconds. */
const SCAN_TIMEOUT_MS = 12 * SECOND;

type ScanState =
  | { status: "scanning"; canPrompt: boolean }
  | { status: "stopped"; errorKind: SensorErrorKind | null };

interface Scan {
  isScanning: boolean;
  /** In discovery order, so that rows keep their positions. */
  found: NearbyDumbbell[];
  errorKind: SensorErrorKind | null;
  restartScan(): void;
  /** With an `errorKind`, the scan restarts once that may have cleared. */
  stopScan(errorKind?: SensorErrorKind): void;
}

function upsertDumbbell(
  dumbbells: NearbyDumbbell[],
  dumbbell: NearbyDumbbell,
): NearbyDumbbell[] {
  const byId = new Map(dumbbells.map((known) => [known.id, known]));
  return [...byId.set(dumbbell.id, dumbbell).values()];
}

/** Requests permission and scans. A failed scan restarts when its cause may have cleared. */
export function useScan(): Scan {
  const { dumbbell, device } = useServices();
  const [state, setState] = useState<ScanState>({
    status: "scanning",
    canPrompt: true,
  });
  const [found, setFound] = useState<NearbyDumbbell[]>([]);
  const errorKind = state.status === "stopped" ? state.errorKind : null;

  useEffect(() => {
    if (state.status !== "scanning") return;
    const { canPrompt } = state;
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function finishScan(cause: SensorErrorKind | null): void {
      if (!controller.signal.aborted)
        setState({ status: "stopped", errorKind: cause });
    }

    async function runScan(): Promise<void> {
      if (canPrompt) await dumbbell.requestPermission();
      timer = setTimeout(() => finishScan(null), SCAN_TIMEOUT_MS);
      await dumbbell.scan(
        (nearby) => setFound((known) => upsertDumbbell(known, nearby)),
        controller.signal,
      );
    }

    runScan().catch((error: SensorError) => finishScan(error.errorKind));
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dumbbell, state]);

  function startScan(canPrompt: boolean): void {
    setFound([]);
    setState({ status: "scanning", canPrompt });
  }

  useEffect(() => {
    if (errorKind === null) return;
    // Android's permission prompt backgrounds the app, so prompting here would loop.
    const subscriptions = [
      dumbbell.onBluetoothReady(() => startScan(false)),
      device.onForegroundChange((active) => active && startScan(false)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [device, dumbbell, errorKind]);

  return {
    isScanning: state.status === "scanning",
    found,
    errorKind,
    restartScan: () => startScan(true),
    stopScan: (cause) =>
      setState({ status: "stopped", errorKind: cause ?? null }),
  };
}
