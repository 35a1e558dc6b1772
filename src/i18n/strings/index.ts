export { common } from "./common";
export { sets } from "./sets";
