import type { Observable } from "../standIns/observable";

/**
 * The world outside the app outlives a restart of the app. It is kept apart from
 * localStorage, which is the app's AsyncStorage and is wiped with its data.
 */
export function keepAcrossReloads<Value>(
  key: string,
  state: Observable<Value>,
): void {
  const stored = sessionStorage.getItem(key);
  if (stored !== null) state.set(JSON.parse(stored) as Value);
  state.subscribe((value) =>
    sessionStorage.setItem(key, JSON.stringify(value)),
  );
}
