export * from "./ExercisePickerSheet";
export * from "./ExerciseThumbnail";
export * from "./ExerciseVideo";
export * from "./MuscleFigure";
export * from "./SwapSheet";
