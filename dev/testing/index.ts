export { createMemorySql, type MemorySql } from "./memorySql";
export {
  createTestServices,
  TEST_START,
  type TestServices,
} from "./testServices";
