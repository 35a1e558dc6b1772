import {
  getCuesError,
  getExerciseNameError,
  readCues,
} from "./customExercises";

const existing = [
  { id: "squat", name: "Squat" },
  { id: "imported", name: "squat" },
  { id: "carry", name: "Farmer’s Carry" },
  { id: "old", name: "Halo", archived: true },
];

test.each([
  ["new", " \t", "missing"],
  ["new", "  farmer's   CARRY ", "taken"],
  ["new", "halo", "archived"],
  ["new", "Halo +", null],
  ["carry", "Squat", "taken"],
  ["carry", "Farmer's carry", null],
  ["imported", "squat", null],
])("naming %s %j is %s", (id, name, expectedError) => {
  expect(getExerciseNameError({ id, name }, existing)).toBe(expectedError);
});

test("a pasted list gives the same cues as a typed one", () => {
  expect(
    readCues(
      "1. Ribs down\r\n\r\n • Walk  tall \n-\n1.5 steps a second\n2 s pause",
    ),
  ).toEqual(["Ribs down", "Walk tall", "1.5 steps a second", "2 s pause"]);
});

test("there is room for eight cues of 120 characters", () => {
  const full = Array(8).fill("x".repeat(120));
  expect(getCuesError(full)).toBeNull();
  expect(getCuesError([...full, "x"])).toBe("tooMany");
  expect(getCuesError(["x".repeat(121)])).toBe("tooLong");
});
