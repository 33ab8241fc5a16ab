import { setImmediate as nextTurn } from "node:timers/promises";
import type Sqlite from "better-sqlite3";
import {
  markAsAbortedTransactionErrorOrThrow,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from "kysely";

const CACHED_STATEMENTS = 500;
// Longer texts are bulk statements, which seldom repeat and are large once compiled.
const LONGEST_CACHED_SQL = 4000;

type Statement = (parameters: readonly unknown[]) => QueryResult<unknown>;

function compile(database: Sqlite.Database, sql: string): Statement {
  const statement = database.prepare<[readonly unknown[]], unknown[]>(sql);
  if (!statement.reader) {
    return (parameters) => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(parameters).changes),
    });
  }
  // Filling copies of one object is much faster than the addon making each row's.
  const names = statement
    .raw()
    .columns()
    .map((column) => column.name);
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  return (parameters) => ({
    rows: statement.all(parameters).map((values) => {
      const row = { ...blank };
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    }),
  });
}

/**
 * Kysely's SQLite driver, with two additions: statements are compiled once, and the
 * transactions of one turn of the event loop share one commit, hence one flush to disk.
 *
 * Each is a savepoint in that group, so it fails alone. Nothing that ran in a group gets its
 * answer before the group is on disk, reads included.
 */
export function createSqliteDriver(database: Sqlite.Database): Driver {
  const statements = new Map<string, Statement>();
  const waiting: (() => void)[] = [];
  let locked = false;
  /** The connection whose transaction holds the lock. */
  let owner: DatabaseConnection | undefined;
  let group: { committed: Promise<void>; lostTo?: unknown } | undefined;

  async function lock(): Promise<void> {
    if (locked) await new Promise<void>((resolve) => waiting.push(resolve));
    locked = true;
  }

  function unlock(): void {
    const next = waiting.shift();
    owner = undefined;
    locked = Boolean(next);
    next?.();
  }

  function prepare(sql: string): Statement {
    const cached = statements.get(sql);
    if (cached) return cached;
    const statement = compile(database, sql);
    // A changed table changes the columns of `select *`.
    const altersSchema = /^\s*(alter|drop)\b/i.test(sql);
    if (altersSchema || statements.size >= CACHED_STATEMENTS)
      statements.clear();
    if (!altersSchema && sql.length <= LONGEST_CACHED_SQL)
      statements.set(sql, statement);
    return statement;
  }

  function run<Row>(
    sql: string,
    parameters: readonly unknown[] = [],
  ): QueryResult<Row> {
    try {
      return prepare(sql)(parameters) as QueryResult<Row>;
    } catch (error) {
      // A full or failing disk makes SQLite roll back the whole group.
      if (group && !database.inTransaction) {
        group.lostTo = error;
        group = undefined;
        markAsAbortedTransactionErrorOrThrow(error);
      }
      throw error;
    }
  }

  function openGroup(): void {
    // Taking the write lock now lets it wait for another process, which it could not do later.
    run("begin immediate");
    const opened: NonNullable<typeof group> = {
      committed: nextTurn()
        .then(lock)
        .then(() => {
          try {
            if (opened.lostTo) throw opened.lostTo;
            group = undefined;
            run("commit");
          } finally {
            if (!group && database.inTransaction) database.exec("rollback");
            unlock();
          }
        }),
    };
    // Its members hear of a failure; there may be none left.
    opened.committed.catch(() => {});
    group = opened;
  }

  /** Gives up the lock after some last work, and answers once that work is on disk. */
  async function finish<Result>(work: () => Result): Promise<Result> {
    const committed = group?.committed;
    let result: Result;
    try {
      result = work();
    } finally {
      unlock();
    }
    await committed;
    return result;
  }

  const connect = (): DatabaseConnection => ({
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      if (owner === this || (!locked && !group))
        return run<Row>(sql, parameters);
      await lock();
      return finish(() => run<Row>(sql, parameters));
    },
    streamQuery() {
      throw new Error(
        "Streaming would hold the only connection. Read in pages.",
      );
    },
  });

  return {
    init: async () => {},
    acquireConnection: async () => connect(),
    async beginTransaction(connection) {
      await lock();
      try {
        if (!group) openGroup();
        run("savepoint member");
        owner = connection;
      } catch (error) {
        unlock();
        throw error;
      }
    },
    commitTransaction: () => finish(() => void run("release member")),
    async rollbackTransaction(connection) {
      if (owner !== connection) return;
      await finish(() => {
        run("rollback to member");
        run("release member");
      });
    },
    // Kysely sends no rollback for a transaction that SQLite has aborted by itself.
    async releaseConnection(connection) {
      if (owner === connection) unlock();
    },
    async destroy() {
      await lock();
      await finish(() => {}).finally(() => database.close());
    },
  };
}
