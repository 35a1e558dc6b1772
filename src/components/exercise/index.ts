export * from "./ExerciseCautions";
export * from "./ExercisePickerSheet";
export * from "./ExerciseThumbnail";
export * from "./ExerciseVideo";
export * from "./MuscleFigure";
export * from "./SwapSheet";
export * from "./MultiExercisePickerSheet";
