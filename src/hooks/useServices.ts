import { createContext, use } from "react";
import type { Services } from "../services/types";

export const ServicesContext = createContext<Services | null>(null);

/** For what a screen asks of the phone directly. Changes to data go through the store. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("Services are missing.");
  return services;
}
