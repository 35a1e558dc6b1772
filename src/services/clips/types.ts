export interface Clips {
  /** The address of an exercise's `videoPath`, once its theme is filled in. */
  urlOf(path: string): string;
}
