import type { Listen } from "../types";
import { setLogged } from "../workout/slice";

export function buzzOnSet(listen: Listen): void {
  listen({
    actionCreator: setLogged,
    effect: ({ payload: { records } }, { extra: { services } }) => {
      if (records.length > 0) services.haptics.record();
      else services.haptics.setCompleted();
    },
  });
}
