import { useEffect, useState } from "react";
import type { Services } from "../services/types";
import { launchApp, type LaunchResult, type Upgrade } from "./launchApp";

type Launch = { status: "opening" } | Upgrade | LaunchResult;

export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: "opening" });
  const isOpening = launch.status === "opening";
  useEffect(() => {
    if (isOpening) void launchApp(services, setLaunch).then(setLaunch);
  }, [isOpening, services]);
  return launch;
}
