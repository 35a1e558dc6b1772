import { createEmitter, type Emitter } from "../../src/utils/emitter";

/** A stand-in's state, which the control panel watches. */
export interface Observable<Value> extends Pick<Emitter<Value>, "subscribe"> {
  get(): Value;
  set(value: Value): void;
}

export function createObservable<Value>(initial: Value): Observable<Value> {
  let current = initial;
  const { emit, subscribe } = createEmitter<Value>();
  return {
    get: () => current,
    set(value) {
      current = value;
      emit(value);
    },
    subscribe,
  };
}
