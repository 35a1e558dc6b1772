export { expect } from "@playwright/test";
export { openApp, restartApp, setForeground } from "./app";
export { test } from "./test";
