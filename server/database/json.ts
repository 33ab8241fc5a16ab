import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely";

/** PostgreSQL's name for it. SQLite's compiler puts its own in. */
export const JSON_OBJECT = "json_build_object";

/** An object as JSON text. The database writes one faster than the driver hands over its fields. */
export const jsonText = <Shape>(
  fields: Record<keyof Shape, Expression<unknown>>,
) =>
  sql<string>`cast(${expressionBuilder().fn(
    JSON_OBJECT,
    Object.entries<Expression<unknown>>(fields).flatMap(([name, value]) => [
      sql.lit(name),
      value,
    ]),
  )} as text)`;

/** True, false or null, for a field of `jsonText`. SQLite would write 1 and 0. */
export const jsonFlag = (test: Expression<SqlBool | null>) =>
  sql`case ${test} when true then json('true') when false then json('false') end`;
