export { createMemorySql, type MemorySql } from "./memorySql";
export {
  createTestServices,
  TEST_START,
  type TestServices,
} from "./testServices";
export { createItem, flushListeners } from "./storeHelpers";
export { launchTestApp, type TestApp } from "./testApp";
