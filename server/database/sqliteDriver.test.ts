import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { afterEach, beforeEach, expect, test } from "vitest";
import { openSqlite } from "./open";
import { prepared } from "./prepared";
import { secretsMigration } from "./secrets";

let folder, db, outsider;
beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), "garasi-sqlite-"));
  db = openSqlite(path.join(folder, "test.db"));
  await secretsMigration.up(db);
  outsider = new Sqlite(path.join(folder, "test.db"));
});
afterEach(async () => {
  outsider.close();
  await db.destroy();
  rmSync(folder, { recursive: true });
});

const committed = () =>
  outsider.prepare("select name from secrets order by name").pluck().all();
const insert = (trx, name, value = "") =>
  trx.insertInto("secrets").values({ name, value }).execute();
const save = (name, value?) =>
  db.transaction().execute((trx) => insert(trx, name, value));
const outcomes = async (work) =>
  (await Promise.allSettled(work)).map((result) =>
    result.status === "fulfilled"
      ? "saved"
      : (result.reason.code ?? result.reason.message),
  );

test("transactions at once share a commit, and none is answered before it", async () => {
  const seen = await Promise.all(
    ["a", "b", "c"].map((name) => save(name).then(committed)),
  );
  expect(seen).toEqual(Array(3).fill(["a", "b", "c"]));
});

test("a lone statement is answered only once what it read or wrote is committed", async () => {
  let read, written;
  await db.transaction().execute(async (trx) => {
    await insert(trx, "a");
    read = db
      .selectFrom("secrets")
      .select("name")
      .execute()
      .then((rows) => [rows, committed()]);
    written = insert(db, "b").then(committed);
  });
  expect(await read).toEqual([[{ name: "a" }], expect.arrayContaining(["a"])]);
  expect(await written).toEqual(["a", "b"]);
});

test("a transaction that fails takes none of its neighbours with it", async () => {
  const refused = () =>
    db.transaction().execute(async (trx) => {
      await insert(trx, "half");
      await new Promise((resolve) => setTimeout(resolve, 5));
      throw new Error("refused");
    });
  expect(await outcomes([save("a"), refused(), save("a"), save("b")])).toEqual([
    "saved",
    "refused",
    "SQLITE_CONSTRAINT_PRIMARYKEY",
    "saved",
  ]);
  expect(committed()).toEqual(["a", "b"]);
});

test("when SQLite rolls a whole group back, all in it are told and later work goes on", async () => {
  const abort = () =>
    db
      .transaction()
      .execute((trx) =>
        sql`insert or rollback into secrets values ('a', '')`.execute(trx),
      );
  const [first, second, third] = await outcomes([
    save("a"),
    abort(),
    save("b"),
  ]);
  expect([first, second]).not.toContain("saved");
  expect(third).toBe("saved");
  expect(committed()).toEqual(["b"]);
});

test("on a full disk, exactly what was acknowledged is there", async () => {
  await sql`pragma max_page_count = 12`.execute(db);
  const names = ["a", "b", "c", "d", "e", "f"];
  const results = await outcomes(
    names.map((name) => save(name, "x".repeat(15_000))),
  );
  expect(results).toContain("SQLITE_FULL");
  expect(committed()).toEqual(
    names.filter((_, index) => results[index] === "saved"),
  );

  await sql`pragma max_page_count = 1000`.execute(db);
  await save("later");
  expect(committed()).toContain("later");
});

test("a commit that fails is reported and leaves the database usable", async () => {
  await sql`create table child (name text references secrets deferrable initially deferred)`.execute(
    db,
  );
  const orphan = () =>
    db
      .transaction()
      .execute((trx) => sql`insert into child values ('none')`.execute(trx));
  expect(await outcomes([save("a"), orphan()])).not.toContain("saved");
  await save("b");
  expect(committed()).toEqual(["b"]);
});

test("a prepared query takes new values each time, inside a transaction too", async () => {
  const find = prepared((db, { name }: { name: string }) =>
    db
      .selectFrom("secrets")
      .select("value")
      .where("name", "=", name)
      .where("value", "!=", "hidden"),
  );
  await Promise.all([save("a", "1"), save("b", "2"), save("c", "hidden")]);
  expect(await find(db, { name: "a" })).toEqual([{ value: "1" }]);
  expect(await find(db, { name: "c" })).toEqual([]);
  expect(
    await db.transaction().execute((trx) => find(trx, { name: "b" })),
  ).toEqual([{ value: "2" }]);
});
