import type { SystemUi } from "../../../src/services/systemUi/types";
import { confirm } from "./Alert";
import { Picker } from "./Picker";
import { Switch } from "./Switch";

/** Draws what iOS would. `AlertHost` must be mounted for `confirm`. */
export const standInSystemUi: SystemUi = {
  confirm,
  Switch,
  Picker,
  pickerPresentation: "inline",
};
