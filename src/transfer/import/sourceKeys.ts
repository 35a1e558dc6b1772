/** Removes the suffix that `claimSourceKey` adds. */
export function getBaseKey(sourceKey: string): string {
  return sourceKey.replace(/ #\d+$/, "");
}

/** Returns `sourceKey`, numbered if it is in `takenKeys`, and adds the result to them. */
export function claimSourceKey(
  sourceKey: string,
  takenKeys: Set<string | null>,
): string {
  let key = sourceKey;
  for (let number = 2; takenKeys.has(key); number++)
    key = `${getBaseKey(sourceKey)} #${number}`;
  takenKeys.add(key);
  return key;
}
