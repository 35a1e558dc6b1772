export { common } from "./common";
export { sets } from "./sets";
export { fileProblems } from "./fileProblems";
export { importing } from "./importing";
export { yourData } from "./yourData";
export { exercise } from "./exercise";
