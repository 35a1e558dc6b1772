export interface Haptics {
  setCompleted(): void;
  record(): void;
  /** One step of a stepper, slider or dial. */
  tick(): void;
}
