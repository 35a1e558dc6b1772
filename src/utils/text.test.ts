import { truncateText } from "./text";

test.each([
  ["Curl", "Curl"],
  ["Cable row", "Cable…"],
  ["💪💪💪💪💪💪💪💪", "💪💪💪💪💪💪…"],
])("%s is truncated to %s at 7 characters", (text, expected) => {
  expect(truncateText(text, 7)).toBe(expected);
});
