import { connectFaultySql } from "../../dev/testing/faultySql";
import { createMemorySql } from "../../dev/testing/memorySql";
import { openDatabase } from "./database";
import { readExerciseNotes, writeExerciseNote } from "./profile/exerciseNotes";
import { MIGRATIONS, NewerDatabaseError } from "./migrate";
import { emptyAllTables } from "./tables";

let memorySql, connection;
beforeEach(() => {
  memorySql = createMemorySql();
  connection = connectFaultySql(memorySql);
});

function writeNote(sql) {
  return writeExerciseNote(sql, "squat", "Heels down");
}

async function writeThenThrow(sql) {
  await writeExerciseNote(sql, "shrug", "Uncommitted");
  throw new Error("Work failed.");
}

describe("migration", () => {
  test("brings an empty database to version 2", async () => {
    await openDatabase(connection);
    expect(await connection.all("PRAGMA user_version")).toEqual([
      { user_version: 2 },
    ]);
  });

  test("keeps the data of an up-to-date database", async () => {
    await openDatabase(connection);
    await writeNote(connection);
    await openDatabase(connection);
    expect(await readExerciseNotes(connection)).toEqual({
      squat: "Heels down",
    });
  });

  test("leaves no partial schema after a failure", async () => {
    connection.injectFault({ kind: "error", at: "PRAGMA user_version =" });
    await expect(openDatabase(connection)).rejects.toThrow("Injected");
    expect(await connection.all("SELECT name FROM sqlite_schema")).toEqual([]);
  });

  test("refuses a newer database and leaves its file unchanged", async () => {
    await openDatabase(connection);
    await writeNote(connection);
    await connection.exec("PRAGMA user_version = 99");
    const expectedBytes = await memorySql.fileBytes();
    await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);
    expect(Buffer.compare(await memorySql.fileBytes(), expectedBytes)).toBe(0);
  });
});

describe("a later migration", () => {
  // SQLite cannot alter a constraint, so a migration rebuilds the table.
  const rebuildTemplates = (sql) =>
    sql.exec(`
    CREATE TABLE new_templates (id TEXT PRIMARY KEY);
    INSERT INTO new_templates SELECT id FROM templates;
    DROP TABLE templates;
    ALTER TABLE new_templates RENAME TO templates;`);

  function readTemplateItems() {
    return connection.all("SELECT * FROM template_items");
  }

  beforeEach(async () => {
    await openDatabase(connection);
    await connection.exec(`
      INSERT INTO templates (id, name, muscleGroup, position) VALUES ('own', 'Own', 'legs', 1);
      INSERT INTO template_items (templateId, position, exerciseId, weightMode)
      VALUES ('own', 0, 'squat', 'relative');`);
  });

  test("keeps the child rows of a table that it rebuilds", async () => {
    await openDatabase(connection, {
      migrations: [...MIGRATIONS, rebuildTemplates],
    });
    expect(await readTemplateItems()).toHaveLength(1);
  });

  test("leaves foreign keys enforced", async () => {
    await openDatabase(connection, {
      migrations: [...MIGRATIONS, rebuildTemplates],
    });
    await connection.run("DELETE FROM templates");
    expect(await readTemplateItems()).toEqual([]);
  });

  test("leaves a schema that emptyAllTables can empty", async () => {
    const db = await openDatabase(connection, {
      migrations: [...MIGRATIONS, rebuildTemplates],
    });
    await db.write(emptyAllTables);
    expect(await readTemplateItems()).toEqual([]);
  });

  test("is rolled back if it orphans a row", async () => {
    await expect(
      openDatabase(connection, {
        migrations: [...MIGRATIONS, (sql) => sql.exec("DELETE FROM templates")],
      }),
    ).rejects.toThrow("foreign key of table template_items");
    expect(await connection.all("SELECT * FROM templates")).toHaveLength(1);
  });
});

test("emptyAllTables keeps every table and index definition", async () => {
  const db = await openDatabase(connection);
  const statement = "SELECT name, sql FROM sqlite_schema ORDER BY name";
  const expectedSchema = await connection.all(statement);
  await db.write(emptyAllTables);
  expect(await connection.all(statement)).toEqual(expectedSchema);
});

describe("the query queue", () => {
  let db;
  beforeEach(async () => {
    db = await openDatabase(connection);
  });

  test("starts a task only after the previous one has finished", async () => {
    const events = [];
    await Promise.all([
      db.write(async () => {
        await new Promise(setImmediate);
        events.push("first write");
      }),
      db.read(async () => events.push("read")),
      db.write(async () => events.push("second write")),
    ]);
    expect(events).toEqual(["first write", "read", "second write"]);
  });

  test("rolls back a write that throws before a queued read runs", async () => {
    const [, read] = await Promise.allSettled([
      db.write(writeThenThrow),
      db.read(readExerciseNotes),
    ]);
    expect(read.value).toEqual({});
  });

  test("rejects only the task that failed", async () => {
    const results = await Promise.allSettled([
      db.write(writeThenThrow),
      db.write(writeNote),
    ]);
    expect(results.map(({ status }) => status)).toEqual([
      "rejected",
      "fulfilled",
    ]);
  });

  test("reports the original error if SQLite has already rolled back", async () => {
    connection.injectFault({ kind: "diskFull", at: "COMMIT" });
    await expect(db.write(writeNote)).rejects.toThrow("diskFull");
  });

  test("recovers from a transaction left open by a failed ROLLBACK", async () => {
    connection.injectFault({ kind: "error", at: "ROLLBACK" });
    await expect(db.write(writeThenThrow)).rejects.toThrow("Work failed.");
    await expect(db.write(writeNote)).rejects.toThrow("within a transaction");
    await db.write(writeNote);
    expect(await db.read(readExerciseNotes)).toEqual({ squat: "Heels down" });
  });
});

test("a checkpoint empties the write-ahead log", async () => {
  const db = await openDatabase(connection);
  const readFrameCount = async () =>
    (await connection.all("PRAGMA wal_checkpoint(PASSIVE)"))[0].log;
  await db.write(writeNote);
  expect(await readFrameCount()).toBeGreaterThan(0);
  await db.checkpoint();
  expect(await readFrameCount()).toBe(0);
});

test("a failed checkpoint is reported, and the database still opens", async () => {
  const error = new Error("SQLITE_FULL");
  const exec = (script) =>
    script.includes("wal_checkpoint")
      ? Promise.reject(error)
      : memorySql.exec(script);
  const onShrinkError = jest.fn();
  await openDatabase({ ...memorySql, exec }, { onShrinkError });
  expect(onShrinkError).toHaveBeenCalledWith(error);
});
