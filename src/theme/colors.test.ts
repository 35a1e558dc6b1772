import { palettes, getToneColor, getToneFill } from "./colors";

function channels(color, ground) {
  if (color.startsWith("#")) {
    return color.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  }
  const parts = color.match(/[\d.]+/g).map(Number);
  return channels(ground).map(
    (under, index) => under + (parts[index] - under) * parts[3],
  );
}

function luminance(color, ground) {
  const [red, green, blue] = channels(color, ground)
    .map((channel) => channel / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, fill, ground) {
  const pair = [luminance(text), luminance(fill, ground)];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

test.each(Object.entries(palettes))(
  "%s text keeps a contrast of 4.5 on every fill",
  (_scheme, colors) => {
    const fills = [colors.page, colors.card, colors.input, colors.soft];
    const pairs = [
      ...["ink", "muted", "live", "record", "danger"].flatMap((tone) =>
        fills.map((fill) => [tone, fill]),
      ),
      ...["live", "record", "danger"].map((tone) => [
        tone,
        getToneFill(colors, tone),
      ]),
      ["onInk", colors.ink],
      ["mutedOnInk", colors.ink],
      ["onDanger", colors.danger],
    ];
    const tooPale = pairs.filter(([tone, fill]) =>
      [colors.page, colors.card].some(
        (ground) => contrast(getToneColor(colors, tone), fill, ground) < 4.5,
      ),
    );
    expect(tooPale).toEqual([]);
  },
);
