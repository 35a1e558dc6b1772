import { observable } from "../standIns/observable";

export const panelOpen = observable(false);
