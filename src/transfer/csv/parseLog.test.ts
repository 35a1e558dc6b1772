import { readCsvFixture } from "../../../dev/testing/csvFixtures";
import Papa from "papaparse";
import { parseLog } from "./parseLog";

const parseText = (text) => parseLog(Buffer.from(text));
const parseSets = async (text) =>
  (await parseText(text)).workouts.flatMap(({ sets }) => sets);
const parseStarts = async (text) =>
  (await parseText(text)).workouts.map(({ start }) =>
    new Date(start).toISOString().slice(0, 16),
  );
const getParseError = (text) => parseText(text).catch((error) => error.details);

const HEADER = "Date;Workout Name;Exercise Name;Set Order;Weight (kg);Reps";
const strong = (...rows) =>
  [
    HEADER,
    ...rows.map(
      ({ date = "2024-01-31 18:05:00", weight = "10", reps = "8" }) =>
        `${date};A;Curl;1;${weight};${reps}`,
    ),
  ].join("\n");

describe("dialects", () => {
  test("Strong keeps warm-ups, notes and durations, and explains the other rows", async () => {
    expect(await parseText(readCsvFixture("strong"))).toMatchObject({
      tracker: "Strong",
      needsUnits: true,
      rowReports: { rest: { firstRows: [4] }, distance: { firstRows: [8] } },
      workouts: [
        {
          name: "Upper body",
          sourceKey: "Strong 2024-01-08 18:05",
          durationSec: 3960,
          note: "Slept well\nFelt strong",
          sets: [
            { type: "warmup", reps: 12, note: "Slow, with a pause" },
            { type: "working", reps: 10, weight: { value: 22.5 } },
            { reps: 8 },
            { reps: 10 },
            { reps: 12 },
          ],
        },
        {
          durationSec: 2100,
          sets: [{ reps: 5 }, { reps: 12 }, { weight: { value: 0 } }],
        },
      ],
    });
  });

  test.each([
    [
      "Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes",
      "2024-01-31 18:05:00,A,Curl,0,12.5,8,0,0,",
      "kg",
    ],
    [
      "Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE",
      "2024-01-31 18:05:00,A,1h,Curl,1,12.5,8,0,0,,,",
      null,
    ],
    [
      "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes d'entraînement,RPE",
      "2024-01-31 18:05:00,A,1h,Curl,D,12.5,8,0,0,,,",
      null,
    ],
    [
      "Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration",
      "2024-01-31 18:05:00;A;Curl;1;12.5;lbs;8;;;;0;;;264h 1m",
      "lb",
    ],
    [
      "Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;RPE;Distance (meters);Seconds;Notes;Workout Notes",
      '"1";"2024-01-31 18:05:00";"A";"60";"Curl";"1";"12.5";"8";"";"";"";"a\nb";""',
      "kg",
    ],
    [
      "title,start_time,end_time,description,exercise_title,set_index,set_type,weight_lbs,reps,distance_km",
      'A,"31 Jan 2024, 18:05",,,Curl,0,dropset,12.5,8,',
      "lb",
    ],
    [
      "Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time",
      "2024-01-31,Curl,Biceps,12.5,8,,,",
      "kg",
    ],
  ])("%s", async (header, row, units) => {
    expect(await parseSets(`${header}\n${row}`)).toMatchObject([
      { exercise: { name: "Curl" }, weight: { value: 12.5, units }, reps: 8 },
    ]);
  });

  test("Hevy's workouts come out oldest first", async () => {
    expect((await parseText(readCsvFixture("hevy"))).workouts).toMatchObject([
      {
        name: "Push",
        durationSec: 2100,
        sets: [{ weight: { value: 0 } }, { reps: 10 }],
      },
      {
        note: "Short on time",
        sets: [
          { type: "warmup" },
          { type: "failure" },
          { reps: 0, seconds: 60 },
        ],
      },
    ]);
  });

  test("FitNotes keeps identical rows, and names with a bare comma", async () => {
    expect(await parseSets(readCsvFixture("fitnotes"))).toMatchObject([
      { weight: { value: 25, units: "lb" } },
      { weight: { value: 25, units: "lb" } },
      {
        exercise: { name: "Overhead Press (Each Side, Dumbbells)" },
        weight: { value: 7.5, units: "kg" },
        note: "Easy, go up",
      },
      { reps: 120 },
    ]);
  });

  test("a note on a row that is no set moves to the workout", async () => {
    const text = readCsvFixture("fitnotes").replace(
      "0:15:00,",
      "0:15:00,Windy, cold",
    );
    expect((await parseText(text)).workouts[0].note).toBe(
      "Cycling: Windy, cold",
    );
  });

  test("a note with decomposed accents is normalized to NFC", async () => {
    const text = readCsvFixture("hevy").replaceAll("Short on time", "Pressé");
    const { workouts } = await parseText(text.normalize("NFD"));
    expect(workouts[1].note).toBe("Pressé");
  });

  test("two workouts in one minute stay apart", async () => {
    const text = strong({}, { date: "2024-01-31 18:05:40" });
    expect((await parseText(text)).workouts).toHaveLength(2);
  });
});

describe("localized Strong exports", () => {
  const SPANISH_HEADER =
    "Fecha,Nombre de entrenamiento,Duración,Nombre del ejercicio,Orden de la serie,Peso,Rep.,Distancia,Segundos,Notas,Notas del entrenamiento,RPE";
  // Synthetic: five of these titles are deliberately not in `TITLES`.
  const ITALIAN_HEADER =
    "Data,Nome allenamento,Durata,Nome esercizio,Imposta ordine,Peso,Rip.,Distanza,Secondi,Note,Note allenamento,RPE";
  const replaceHeader = (header) =>
    readCsvFixture("strong").replace(/.*/, header);

  test.each([
    ["Spanish titles", SPANISH_HEADER],
    ["unknown Italian titles in Strong's column order", ITALIAN_HEADER],
  ])("%s give the same log as English titles", async (_name, header) => {
    expect(await parseText(replaceHeader(header))).toEqual(
      await parseText(readCsvFixture("strong")),
    );
  });

  test("unknown Italian titles in another column order are refused", async () => {
    const header = ITALIAN_HEADER.replace("Peso,Rip.", "Rip.,Peso");
    await expect(parseText(replaceHeader(header))).rejects.toThrow(
      "foreignFile",
    );
  });

  test.each([
    ["P", "warmup"],
    ["É", "failure"],
  ])("the set order %s marks a %s set", async (setOrder, expectedType) => {
    const [set] = await parseSets(strong({}).replace(";1;", `;${setOrder};`));
    expect(set.type).toBe(expectedType);
  });

  test.each(["Minuteur de repos", "Temporizador de descanso"])(
    "the set order %s marks a rest row",
    async (setOrder) => {
      const text = readCsvFixture("strong").replace("Rest Timer", setOrder);
      expect((await parseText(text)).rowReports.rest.firstRows).toEqual([4]);
    },
  );
});

describe.each(["strong", "hevy", "fitnotes"])("%s, saved again", (name) => {
  const text = readCsvFixture(name);
  const rows = Papa.parse(text.trim()).data;
  const width = Math.max(...rows.map((row) => row.length));
  const european = rows.map((row) =>
    Array.from({ length: width }, (_, index) =>
      (row[index] ?? "").replace(/^(\d+)\.(\d+)$/, "$1,$2"),
    ),
  );

  test.each([
    [
      "semicolons and decimal commas",
      Papa.unparse(european, { delimiter: ";" }),
    ],
    ["tabs", Papa.unparse(rows, { delimiter: "\t" })],
    ["mixed line ends", text.replace("\n", "\r\n").replace(/\n$/, "\r")],
    ["capitals", text.replace(/.*/, (header) => header.toUpperCase())],
    ["empty rows", text.replaceAll("\n", "\n,,,\n \n")],
    ["a title", `\uFEFFsep=,\nMy log; 2024\n\n${text}`],
  ])("with %s", async (_, saved) => {
    expect((await parseText(saved)).workouts).toEqual(
      (await parseText(text)).workouts,
    );
  });
});

describe("dates", () => {
  test.each([
    ["Jun 14, 2026, 12:52 PM", "2026-06-14T12:52"],
    ["Jun 14, 2026, 12:52\u202fAM", "2026-06-14T00:52"],
    ["3 févr. 2025, 07:34", "2025-02-03T07:34"],
    ["3 juil. 2025 à 07:34", "2025-07-03T07:34"],
    ["3 août 2025, 07:34", "2025-08-03T07:34"],
    ["3. März 2025, 07:34", "2025-03-03T07:34"],
    ["3 de dic de 2025, 7:34 p. m.", "2025-12-03T19:34"],
    ["3 giu 2025, 07:34", "2025-06-03T07:34"],
    ["3 Out 2025, 07:34", "2025-10-03T07:34"],
    ["2025-02-03T07:34:00", "2025-02-03T07:34"],
    ["2025/02/03", "2025-02-03T12:00"],
    ["03.02.2025 07:34", "2025-02-03T07:34"],
    ["1/31/24 7:34", "2024-01-31T07:34"],
    ["31/12/99", "1999-12-31T12:00"],
    ["9 Şub 2026, 18:00", "2026-02-09T18:00"],
    ["9 12월 2025, 18:00", "2025-12-09T18:00"],
    ["03. Mrz 25", "2025-03-03T12:00"],
    ["Monday, February 3, 2025", "2025-02-03T12:00"],
    ["2024-03-14T18:05:00+01:00", "2024-03-14T18:05"],
    ["45322,75", "2024-01-31T18:00"],
  ])("%s", async (date, start) => {
    expect(await parseStarts(strong({ date }))).toEqual([start]);
  });

  test.each([
    "en",
    "fr",
    "de",
    "es",
    "it",
    "pt-BR",
    "tr",
    "ru",
    "pl",
    "nl",
    "ca",
    "uk",
    "ja",
    "zh",
  ])("all twelve abbreviated month names of %s are read", async (locale) => {
    const { format } = new Intl.DateTimeFormat(locale, {
      day: "numeric",
      month: "short",
      year: "numeric",
      hour: "numeric",
      minute: "2-digit",
      timeZone: "UTC",
    });
    const starts = Array.from({ length: 12 }, (_, monthIndex) =>
      Date.UTC(2025, monthIndex, 3, 19, 34),
    );
    const text = strong(...starts.map((start) => ({ date: format(start) })));
    expect((await parseText(text)).workouts.map(({ start }) => start)).toEqual(
      starts,
    );
  });

  test("one clear date settles the order of the others", async () => {
    expect(
      await parseStarts(strong({ date: "01/02/2024" }, { date: "13/02/2024" })),
    ).toEqual(["2024-02-01T12:00", "2024-02-13T12:00"]);
  });
});

test.each([
  [["1,250", "12.5"], 1250],
  [["1,250", "12,5"], 1.25],
  [["1.250", "12,5"], 1250],
  [["22.046"], 22.046],
  [["1 002,5"], 1002.5],
  [["1.25E+01"], 12.5],
  [["12,5 kg"], 12.5],
])("the first of the weights %j is %d", async (weights, weight) => {
  const text = strong(...weights.map((each) => ({ weight: each })));
  expect((await parseSets(text))[0].weight.value).toBe(weight);
});

test.each([
  [
    { code: "ambiguousDate", value: "01/02/2024" },
    strong({ date: "01/02/2024" }),
  ],
  [{ code: "badDate", row: 3 }, strong({}, { date: "2024-02-31" })],
  [{ code: "badDate" }, strong({ date: "3 jui 2025" })],
  [{ code: "badDate" }, strong({ date: "" })],
  [{ code: "ambiguousWeight", row: 2 }, strong({ weight: "1,250" })],
  [{ code: "badWeight", value: "#VALUE!" }, strong({ weight: "#VALUE!" })],
  [{ code: "badWeight" }, strong({ weight: "6.123.492" })],
  [{ code: "badReps" }, strong({ reps: "7.5" })],
  [{ code: "badReps" }, strong({ reps: "1,000" })],
  [
    { code: "badUnit", value: "st" },
    readCsvFixture("fitnotes").replace("lbs", "st"),
  ],
  [{ code: "unnamedSet", row: 2 }, strong({}).replace("Curl", "")],
  [
    { code: "surplusCells", row: 3 },
    readCsvFixture("strong").replace("22.5", "22,5"),
  ],
  [
    { code: "surplusCells", row: 2 },
    readCsvFixture("fitnotes").replace("25.0", "25,0"),
  ],
  [
    { code: "surplusCells", row: 5 },
    readCsvFixture("fitnotes")
      .replace("Comment", "Comment,Remarks")
      .replace('"Easy', 'checked,"Easy'),
  ],
  [{ code: "brokenQuotes", row: 2 }, strong({}, {}).replace("Curl", '"Curl')],
  [{ code: "missingColumn", column: "reps" }, strong({}).replace("Reps", "X")],
  [{ code: "repeatedColumn" }, `${HEADER};Reps\n2024-01-31;A;Curl;1;5;5;6`],
  [{ code: "noSets" }, HEADER],
  [{ code: "foreignFile" }, "Date,Payee,Amount\n2024-01-31,Gym,30"],
  [{ code: "foreignFile" }, "Date,Description,Category,Notes,Amount"],
  [{ code: "backupNotCsv" }, '{"format":"detent-backup"}'],
])("refuses with %j", async (details, text) => {
  expect(await getParseError(text)).toMatchObject(details);
});
