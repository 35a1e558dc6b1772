const light = {
  page: "#FAFAFA",
  card: "#FFFFFF",
  /** Text, and the fill of whatever is selected or primary. */
  ink: "#000000",
  onInk: "#FFFFFF",
  muted: "#666666",
  mutedOnInk: "#B3B3B3",
  /** For decoration and disabled things: too pale for text. */
  faint: "#8F8F8F",
  border: "rgba(0, 0, 0, 0.08)",
  outline: "rgba(0, 0, 0, 0.18)",
  divider: "#E5E5EA",
  soft: "rgba(0, 0, 0, 0.05)",
  track: "rgba(0, 0, 0, 0.12)",
  /** Mid-gray, so that it shows on ink as well as on the page. */
  ripple: "rgba(128, 128, 128, 0.28)",
  thumb: "#FFFFFF",
  input: "#F0F0F0",
  scrim: "rgba(0, 0, 0, 0.5)",
  shadow: "rgba(0, 0, 0, 0.06)",
  live: "#22B574",
  liveText: "#0B7345",
  liveSoft: "#E6F6EE",
  record: "#D4A017",
  recordText: "#805E00",
  recordSoft: "#FAF3DF",
  danger: "#C93838",
  onDanger: "#FFFFFF",
  dangerText: "#BD2F2F",
  dangerSoft: "#FBECEC",
  volume: "#34C759",
  muscleIdle: "#CFCFCF",
  musclePrimary: "#F35F2C",
  muscleSecondary: "#ECA47C",
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: "#0A0A0A",
  card: "#141414",
  ink: "#FFFFFF",
  onInk: "#000000",
  muted: "#9C9C9C",
  mutedOnInk: "#595959",
  faint: "#6C6C6C",
  border: "rgba(255, 255, 255, 0.08)",
  outline: "rgba(255, 255, 255, 0.22)",
  divider: "#2C2C2E",
  soft: "rgba(255, 255, 255, 0.08)",
  track: "rgba(255, 255, 255, 0.15)",
  input: "#1C1C1E",
  scrim: "rgba(0, 0, 0, 0.65)",
  shadow: "transparent",
  liveText: "#3DCB8B",
  liveSoft: "#11281E",
  recordText: "#E3B433",
  recordSoft: "#2B2412",
  dangerText: "#FF6B61",
  dangerSoft: "#2E1717",
  muscleIdle: "#444444",
};

export const palettes = { light, dark };

const TONES = {
  ink: "ink",
  muted: "muted",
  faint: "faint",
  onInk: "onInk",
  mutedOnInk: "mutedOnInk",
  live: "liveText",
  record: "recordText",
  danger: "dangerText",
  onDanger: "onDanger",
} as const satisfies Record<string, keyof Colors>;

/** The colours that text and icons come in. */
export type Tone = keyof typeof TONES;

export function getToneColor(colors: Colors, tone: Tone): string {
  return colors[TONES[tone]];
}

/** The tones that have a pale fill to stand on. */
export type TintedTone = "ink" | "live" | "record" | "danger";

export function getToneFill(colors: Colors, tone: TintedTone): string {
  return tone === "ink" ? colors.soft : colors[`${tone}Soft`];
}
