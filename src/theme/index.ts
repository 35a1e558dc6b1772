export * from "./colors";
export * from "./metrics";
export * from "./typography";
export * from "./useTheme";
