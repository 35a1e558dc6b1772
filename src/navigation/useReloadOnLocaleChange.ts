import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "../hooks/useServices";

/**
 * Hermes caches the time zone, and `Device` the language, for the runtime's lifetime.
 * The reload waits until the caller's screen is focused, so that no other screen's draft is lost.
 */
export function useReloadOnLocaleChange(): void {
  const { device } = useServices();
  const [needsReload, setNeedsReload] = useState(false);

  useEffect(
    () =>
      device.onForegroundChange((isActive) =>
        setNeedsReload(isActive && device.hasLocaleChanged()),
      ),
    [device],
  );

  useFocusEffect(
    useCallback(() => {
      if (needsReload) void device.reloadApp();
    }, [device, needsReload]),
  );
}
