/** Runs in the page, so that a pass in Chromium cannot hide a crash on a phone. */
export function removeWhatHermesLacks() {
  const missing: [object, string[]][] = [
    [
      Intl,
      [
        "PluralRules",
        "RelativeTimeFormat",
        "ListFormat",
        "DisplayNames",
        "DurationFormat",
        "Locale",
        "Segmenter",
      ],
    ],
    [Intl.NumberFormat.prototype, ["formatToParts", "formatRange"]],
    [Intl.DateTimeFormat.prototype, ["formatRange"]],
    [Array.prototype, ["toSorted"]],
    [Object, ["groupBy"]],
    [Map, ["groupBy"]],
  ];
  for (const [owner, names] of missing) {
    for (const name of names) Reflect.deleteProperty(owner, name);
  }
}
