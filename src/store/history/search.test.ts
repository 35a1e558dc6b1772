import {
  createJournalFixture,
  createSet,
} from "../../../dev/testing/journalFixture";
import { changeSets } from "../../db/history/changeSets";
import { PAGE_SIZE } from "../../db/history/journal";
import {
  readJournalTexts,
  readMatchingPage,
} from "../../db/history/journalSearch";
import { addDays } from "../../training/dates";
import { updateProfile } from "../profile/thunks";
import { subscribeToLatestWorkouts, waitForLatestWorkouts } from "./reads";
import { correctWorkout } from "./journalThunks";
import { noteWorkout } from "./notes";
import { selectJournalSearch } from "./search";

let journal;
beforeEach(async () => {
  journal = await createJournalFixture();
});

async function searchJournal(query, cursor = null) {
  const texts = await readJournalTexts(journal.sql);
  const search = journal.select((state) => selectJournalSearch(state, texts));
  return readMatchingPage(journal.sql, search(query), cursor);
}

function getIds(entries) {
  return entries.map(({ id }) => id);
}

describe("in a journal of three workouts", () => {
  let ids;
  beforeEach(async () => {
    ids = {
      chest: await journal.logSavedWorkout([createSet(10, 20)], {
        templateId: "chest-express",
      }),
      legs: await journal.logSavedWorkout([createSet(10, 20, "goblet-squat")], {
        name: "Séance à l’hôtel",
      }),
      core: await journal.logSavedWorkout(
        [createSet(10, 5, "weighted-crunch")],
        { muscleGroup: "core" },
      ),
    };
    await journal.dispatch(
      noteWorkout(ids.legs, "Left hip was sore; 100% effort"),
    );
  });

  test.each([
    ["a built-in name", "express", ["chest"]],
    ["a name without its accents", "seance hotel", ["legs"]],
    ["an exercise", "floor press", ["chest"]],
    ["an exercise with a typo", "goblet sqaut", ["legs"]],
    ["a plural", "crunches", ["core"]],
    ["a note, without correcting it to a muscle group", "sore", ["legs"]],
    ["a note's words in any order", "effort hip", ["legs"]],
    ["a note's word with a typo", "efort", ["legs"]],
    ["nothing if a note lacks one of the words", "effort goblet", []],
    ["nothing for a number that differs from a note's", "00", []],
    ["nothing for an exercise never done", "deadlift", []],
    ["nothing for SQL syntax", "' OR 9=9 --", []],
  ])("search finds %s", async (_name, query, expectedKeys) => {
    expect(getIds(await searchJournal(query))).toEqual(
      expectedKeys.map((key) => ids[key]),
    );
  });

  test("search finds a built-in name in the app's language", async () => {
    await journal.dispatch(updateProfile({ language: "de" }));
    expect(getIds(await searchJournal("kompakt"))).toEqual([ids.chest]);
  });

  test("search finds words across the notes of a workout and its sets", async () => {
    const { sets } = await journal.readReport(ids.legs);
    const put = [{ ...sets[0], note: "Zögerlich" }];
    await changeSets(journal.sql, [{ workoutId: ids.legs, put }], {
      cause: "transfer",
    });
    expect(getIds(await searchJournal("zogerlich effort"))).toEqual([ids.legs]);
  });

  test("search no longer finds a word that was removed from a note", async () => {
    await journal.dispatch(noteWorkout(ids.legs, "Left hip was fine"));
    expect(await searchJournal("effort")).toEqual([]);
  });

  test("saving a note refetches no query", async () => {
    await journal.dispatch(subscribeToLatestWorkouts());
    await journal.dispatch(waitForLatestWorkouts());
    const expectedQueries = journal.select((state) => state.reads.queries);
    await journal.dispatch(noteWorkout(ids.core, "Fine"));
    await journal.dispatch(waitForLatestWorkouts());
    expect(journal.select((state) => state.reads.queries)).toBe(
      expectedQueries,
    );
  });
});

test("pages list matches by exercise, name and note once each, newest first", async () => {
  const expectedIds = [];
  for (let index = 0; index < 2 * PAGE_SIZE; index++) {
    const [hasExercise, hasName, hasNote] = [2, 3, 5].map(
      (divisor) => index % divisor === 0,
    );
    const id = await journal.enterWorkout(addDays("2026-01-01", -index), [
      createSet(10, 20, hasExercise ? "shrug" : "squat"),
    ]);
    if (hasName) await journal.dispatch(correctWorkout(id, { name: "Shrugs" }));
    if (hasNote) await journal.dispatch(noteWorkout(id, "No shrug today"));
    if (hasExercise || hasName || hasNote) expectedIds.push(id);
  }
  const firstPage = await searchJournal("shrug");
  const secondPage = await searchJournal("shrug", firstPage.at(-1));
  expect(firstPage).toHaveLength(PAGE_SIZE);
  expect(getIds([...firstPage, ...secondPage])).toEqual(expectedIds);
});
