import { createObservable } from "../standIns/observable";

export const panelOpen = createObservable(false);
