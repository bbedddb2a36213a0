import type { TestEnvironment } from './testEnvironment';

/** The names of the tables, the job queue's included, in which any row contains `text`. */
export async function findTablesContaining(
  { database }: Pick<TestEnvironment, 'database'>,
  text: string,
) {
  const { rows: tables } = await database.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const searches = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS name FROM ${name} AS entry WHERE strpos(entry::text, $1) > 0`,
  );
  const { rows } = await database.query(searches.join(' UNION '), [text]);
  return rows.map((row) => row.name);
}
