import type { Language } from "../../catalog/types";

export interface Flags {
  /** Null follows the device. */
  language: Language | null;
  onboarded: boolean;
}

/** State outside the database: a mirror of two Profile fields, and the wipe's progress. */
export interface FlagStore {
  /** Null where nothing readable is stored. */
  read(): Promise<Flags | null>;
  write(flags: Flags): Promise<void>;
  /** Removes what `write` stored. */
  clear(): Promise<void>;
  /** Whether a wipe has started and not finished. */
  isWipePending(): Promise<boolean>;
  setWipePending(isPending: boolean): Promise<void>;
}
