import type { Language } from "../../catalog/types";

export interface Flags {
  /** Null follows the device. */
  language: Language | null;
  onboarded: boolean;
}

/** A mirror of two Profile facts, readable before the database is open. */
export interface FlagStore {
  /** Null where nothing readable is stored. */
  read(): Promise<Flags | null>;
  write(flags: Flags): Promise<void>;
  clear(): Promise<void>;
}
