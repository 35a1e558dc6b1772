import { useEffect, useState } from "react";
import { useServices } from "../../../hooks/useServices";
import type {
  NearbyDumbbell,
  Obstacle,
  SensorError,
} from "../../../services/dumbbell/types";
import { SECOND } from "../../../training/dates";

/** Long enough, too, to stay under Android's five scans in 30 seconds. */
const SCAN_LENGTH = 12 * SECOND;

interface Findings {
  isScanning: boolean;
  /** In the order found, so that no row moves under a finger. */
  found: NearbyDumbbell[];
  obstacle: Obstacle | null;
}

const STARTED: Findings = { isScanning: true, found: [], obstacle: null };

function withFound(findings: Findings, dumbbell: NearbyDumbbell): Findings {
  const byId = new Map(findings.found.map((known) => [known.id, known]));
  return { ...findings, found: [...byId.set(dumbbell.id, dumbbell).values()] };
}

/** Asks for permission and scans, and scans again once an obstacle may have gone. */
export function useScan(): Findings & { scanAgain: () => void } {
  const { dumbbell, device } = useServices();
  const [round, setRound] = useState({ mayPrompt: true });
  const [findings, setFindings] = useState(STARTED);
  const isBlocked = findings.obstacle !== null;

  useEffect(() => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function finish(obstacle: Obstacle | null): void {
      if (controller.signal.aborted) return;
      controller.abort();
      setFindings(({ found }) => ({ found, obstacle, isScanning: false }));
    }

    async function scan(): Promise<void> {
      if (round.mayPrompt) await dumbbell.requestPermission();
      timer = setTimeout(() => finish(null), SCAN_LENGTH);
      await dumbbell.scan(
        (found) => setFindings((known) => withFound(known, found)),
        controller.signal,
      );
    }

    scan().catch((error: SensorError) => finish(error.obstacle));
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dumbbell, round]);

  function startRound(mayPrompt: boolean): void {
    setFindings(STARTED);
    setRound({ mayPrompt });
  }

  useEffect(() => {
    if (!isBlocked) return;
    // Android's prompt itself backgrounds the app, so prompting here would loop.
    const subscriptions = [
      dumbbell.onBluetoothReady(() => startRound(false)),
      device.onForegroundChange((active) => active && startRound(false)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [device, dumbbell, isBlocked]);

  return { ...findings, scanAgain: () => startRound(true) };
}
