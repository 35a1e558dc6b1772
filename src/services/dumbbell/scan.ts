import { getModelName } from "../../catalog/dials";
import { LOW_LATENCY_SCAN } from "./library";
import { looksLikeDumbbell } from "./profile";
import type { Radio } from "./radio";
import { runScope } from "./scope";
import { SensorError, type NearbyDumbbell } from "./types";

export async function scan(
  radio: Radio,
  onFound: (dumbbell: NearbyDumbbell) => void,
  signal: AbortSignal,
): Promise<void> {
  const errorKind = await runScope(signal, async (scope) => {
    const manager = await radio.acquire(scope);
    scope.defer(() => manager.stopDeviceScan());
    const options = { scanMode: LOW_LATENCY_SCAN };
    await scope.wait(
      manager.startDeviceScan(null, options, (error, device) => {
        if (!device) return scope.end(error);
        const { id, rssi, serviceUUIDs } = device;
        // The advertised name is current, where iOS may have cached the other.
        const name = device.localName ?? device.name ?? "";
        if (looksLikeDumbbell(name, serviceUUIDs ?? []))
          onFound({ id, rssi, name: name.trim() || getModelName("connected") });
      }),
    );
  });
  if (!signal.aborted) throw new SensorError(errorKind);
}
