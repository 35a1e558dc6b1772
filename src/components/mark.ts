/** The Detent mark, on a square of 100: a dial's knob, notched towards one tick. */
export const MARK_VIEW_BOX = "-50 -50 100 100";

const CHOSEN_DEGREES = 45;

/** A point at an angle clockwise from the top, and `aside` further along the tangent. */
function formatPoint(degrees: number, radius: number, aside = 0): string {
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  return [radius * sin + aside * cos, aside * sin - radius * cos]
    .map((coordinate) => coordinate.toFixed(2))
    .join(" ");
}

function getTicksPath(...angles: number[]): string {
  return angles
    .map(
      (angle) =>
        `M${formatPoint(angle, 39.5)}L${formatPoint(angle, angle % 45 === 0 ? 46.5 : 42.5)}`,
    )
    .join("");
}

function getKnobPath(): string {
  const at = (radius: number, aside: number): string =>
    formatPoint(CHOSEN_DEGREES, radius, aside);
  return `M${at(29.76, 3.75)}A30 30 0 1 1 ${at(29.76, -3.75)}L${at(13, -3.75)}A3.75 3.75 0 0 0 ${at(13, 3.75)}Z`;
}

export interface MarkPath {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  opacity: number;
}

export function getMarkPaths(ink: string, accent: string): MarkPath[] {
  const line = { fill: "none", stroke: ink, strokeWidth: 4, opacity: 1 };
  return [
    { ...line, d: getKnobPath(), fill: ink, strokeWidth: 1.5 },
    { ...line, d: getTicksPath(-135, -112.5, -90, -67.5, -45, -22.5, 0, 22.5) },
    {
      ...line,
      d: getTicksPath(CHOSEN_DEGREES),
      stroke: accent,
      strokeWidth: 6.5,
    },
    { ...line, d: getTicksPath(67.5, 90, 112.5, 135), opacity: 0.3 },
  ];
}
