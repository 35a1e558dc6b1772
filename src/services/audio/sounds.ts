import beep from "../../../assets/sounds/beep.wav";
import silence from "../../../assets/sounds/silence.wav";

export const SOUNDS = { beep, silence };
