import type { Motions } from "../motion/types";
import { BACK } from "./back";
import { BICEPS } from "./biceps";
import { CHEST } from "./chest";
import { CORE } from "./core";
import { FULL_BODY } from "./full_body";
import { LEGS } from "./legs";
import { MOBILITY } from "./mobility";
import { SHOULDERS } from "./shoulders";
import { TRICEPS } from "./triceps";

export const MOTIONS: Motions = {
  ...CHEST,
  ...BACK,
  ...SHOULDERS,
  ...BICEPS,
  ...TRICEPS,
  ...LEGS,
  ...CORE,
  ...FULL_BODY,
  ...MOBILITY,
};
