/** Unlike the app's on purpose, so that nobody takes the panel for the product. */
export const PANEL_COLORS = {
  page: "#1B2028",
  card: "#272E39",
  control: "#3A4453",
  text: "#F2F4F7",
  muted: "#AAB4C3",
  bezel: "#000000",
  scrim: "#00000080",
};
