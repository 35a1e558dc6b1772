import { useEffect } from "react";
import { useServices } from "./useServices";

/** Has the screen reader speak `message` on mount and at each change. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const { device } = useServices();
  useEffect(() => {
    if (message) device.announce(message);
  }, [device, message]);
}
