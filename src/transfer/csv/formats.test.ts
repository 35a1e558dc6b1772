import { parseLog } from "./parseLog";
import { MAX_RECORD_LENGTH } from "./records";

const parseLines = (...lines) => parseLog(Buffer.from(lines.join("\n")));
const parseSets = async (...lines) =>
  (await parseLines(...lines)).workouts.flatMap(({ sets }) => sets);

const STRONG =
  "Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps,Distance,Seconds,Notes,RPE";
const createRow = ({
  date = "2024-03-14 18:05:00",
  duration = "45m",
  order = 1,
  reps = 10,
  distance = 0,
  seconds = 0,
  note = "",
  rpe = "",
} = {}) =>
  `${date},A,${duration},Curl,${order},10,${reps},${distance},${seconds},${note},${rpe}`;

test("Fitbod's times are UTC, and its multiplier is ignored", async () => {
  const { tracker, workouts, ignoredColumns } = await parseLines(
    "Date,Exercise,Reps,Weight(kg),Duration(s),Distance(m),Incline,Resistance,isWarmup,Note,multiplier",
    "2025-06-01 23:30:00 +0000,Dumbbell Row, 8,14,0.0,0.0,0.0,0.0,true,, 2.0",
  );
  const [{ start, utcOffsetMin, sets }] = workouts;
  expect([tracker, ignoredColumns]).toEqual(["Fitbod", []]);
  expect(start - utcOffsetMin * 60_000).toBe(Date.UTC(2025, 5, 1, 23, 30));
  expect(sets).toMatchObject([
    { reps: 8, type: "warmup", weight: { value: 14, units: "kg" } },
  ]);
});

test("FitNotes' equipment column joins the name, and reps in reserve become RPE", async () => {
  const { workouts } = await parseLines(
    "Name,StartTime,EndTime,BodyWeight,Exercise,Equipment,Reps,Weight,Time,Distance,Status,IsWarmup,RPE,RIR,Categories,Note",
    'Pull,2025-06-01T07:00:00Z,2025-06-01T07:30:00Z,,Shrug,Machine,8,"42,5",,,Done,false,,2,Back,',
  );
  expect(workouts).toMatchObject([
    {
      name: "Pull",
      durationSec: 1800,
      sets: [
        {
          exercise: { name: "Shrug (Machine)" },
          weight: { value: 42.5 },
          rpe: 8,
        },
      ],
    },
  ]);
});

test("of two weight columns, the filled one counts", async () => {
  const sets = await parseSets(
    "Date,Exercise,Category,Weight (kg),Weight (lbs),Reps",
    "2025-06-01,Shrug,Back,,45,8",
    "2025-06-01,Shrug,Back,20,,8",
  );
  expect(sets.map(({ weight }) => weight)).toEqual([
    { value: 45, units: "lb" },
    { value: 20, units: "kg" },
  ]);
});

describe("a hand-kept spreadsheet", () => {
  const HEADER = "Date,Exercise,Sets,Reps,Weight";

  test.each([
    ["a superset", ["Curl,1", "Row,1", "Curl,2", "Row,2"]],
    ["a mistyped number", ["Curl,1", "Curl,2", "Curl,3", "Row,1", "Row,3"]],
  ])("that numbers its sets is ambiguous even with %s", async (_name, rows) => {
    await expect(
      parseLines(HEADER, ...rows.map((row) => `2025-02-03,${row},10,20`)),
    ).rejects.toMatchObject({ details: { code: "ambiguousSetCount" } });
  });

  test.each([
    HEADER,
    "Date,Exercice,Séries,Répétitions,Poids",
    "Datum,Übung,Sätze,Wiederholungen,Gewicht",
    "Fecha,Ejercicio,Series,Repeticiones,Peso",
    "Data,Esercizio,Serie,Ripetizioni,Peso",
  ])("with the header %s has as many sets as a row states", async (header) => {
    expect(await parseSets(header, "2025-06-01,Shrug,4,8,20")).toMatchObject(
      Array(4).fill({ reps: 8, weight: { value: 20 } }),
    );
  });

  test("carries a date down to the rows below it", async () => {
    const { workouts } = await parseLines(
      HEADER,
      "2025-06-01,Shrug,2,8,20",
      ",Curl,3,8,10",
    );
    expect(workouts.map(({ sets }) => sets.length)).toEqual([5]);
  });

  test("is refused if its Sets column may number the sets", async () => {
    const rows = [1, 2, 3].map((number) => `2025-06-01,Shrug,${number},8,20`);
    await expect(parseLines(HEADER, ...rows)).rejects.toThrow(
      "ambiguousSetCount",
    );
  });

  test("lists a column that is not imported", async () => {
    const log = await parseLines(
      `${HEADER},Mood`,
      "2025-06-01,Shrug,2,8,20,Good",
    );
    expect(log.ignoredColumns).toEqual(["Mood"]);
  });
});

describe("joined exports", () => {
  const [first, second] = [1, 2].map((order) => createRow({ order }));

  test("keep the fuller copy of a workout that is in both", async () => {
    const log = await parseLines(
      STRONG,
      first,
      `\uFEFF${STRONG}`,
      first,
      second,
    );
    expect(log.workouts[0].sets).toHaveLength(2);
    expect(log.rowReports.repeated.firstRows).toEqual([2]);
  });

  test("keep a workout whole if a header interrupts it", async () => {
    expect(await parseSets(STRONG, first, STRONG, second)).toHaveLength(2);
  });

  test("each use their own header", async () => {
    const sets = await parseSets(
      STRONG,
      first,
      STRONG.replace("kg", "lbs"),
      createRow({ date: "2024-03-16" }),
    );
    expect(sets.map(({ weight }) => weight.units)).toEqual(["kg", "lb"]);
  });
});

test.each([
  ["1:05", 65],
  ["1h05", 65],
  ["45:00", 45],
  ["1.5h", 90],
  ["50 mins", 50],
])("the duration %s is %d minutes", async (duration, minutes) => {
  const { workouts } = await parseLines(STRONG, createRow({ duration }));
  expect(workouts[0].durationSec).toBe(minutes * 60);
});

test("a date's time zone is kept", async () => {
  const { workouts } = await parseLines(
    STRONG,
    createRow({ date: "2024-03-14 18:05 -0330" }),
  );
  expect(workouts).toMatchObject([
    { start: Date.UTC(2024, 2, 14, 18, 5), utcOffsetMin: -210 },
  ]);
});

test.each([
  ["rest", { order: "Rest Timer", reps: 0, seconds: 90 }, 0],
  ["distance", { reps: 0, seconds: 90, distance: 40 }, 0],
  ["noReps", { reps: 0 }, 0],
  ["unknownType", { order: "X" }, 1],
  ["unusedValue", { rpe: "1e999" }, 1],
  ["unusedValue", { duration: "long" }, 1],
])("%s is reported for a row with %j", async (reason, fields, setCount) => {
  const { rowReports, workouts } = await parseLines(
    STRONG,
    createRow(fields),
    createRow(),
  );
  expect(rowReports).toEqual({ [reason]: { count: 1, firstRows: [2] } });
  expect(workouts[0].sets).toMatchObject(
    Array(1 + setCount).fill({ type: "working", rpe: null }),
  );
});

describe("a file of many chunks", () => {
  test("keeps every row, with its line breaks and multi-byte characters", async () => {
    const notes = Array.from(
      { length: 12_000 },
      (_, index) => `${"💪é".repeat(index % 7)}x\n"${index}`,
    );
    const rows = notes.map((note) =>
      createRow({ note: `"${note.replace('"', '""')}"` }),
    );
    const sets = await parseSets(
      [STRONG, ...rows].join("\n").replaceAll("\n", "\r\n"),
    );
    expect(sets.map(({ note }) => note)).toEqual(notes);
  });

  test("counts its empty lines in a message's row number", async () => {
    await expect(
      parseLines(STRONG, "\r\n".repeat(300_000), createRow({ reps: "many" })),
    ).rejects.toMatchObject({
      details: { code: "badReps", row: 300_003 },
    });
  });

  test("is refused if one row exceeds MAX_RECORD_LENGTH", async () => {
    await expect(
      parseLines(STRONG, createRow() + ",".repeat(MAX_RECORD_LENGTH)),
    ).rejects.toThrow("rowTooLong");
  });
});
