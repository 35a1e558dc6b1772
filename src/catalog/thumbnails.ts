/// <reference types="expo/types" />

const files = require.context("./thumbnails", false, /\.webp$/);
const names = new Set(files.keys());

/** The bundled still of an exercise. The user's own exercises have none. */
export function getThumbnail(exerciseId: string): number | undefined {
  const name = `./${exerciseId}.webp`;
  return names.has(name) ? files<number>(name) : undefined;
}
