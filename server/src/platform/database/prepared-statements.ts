import pg from 'pg';

const statementNames = new Map<unknown, string>();

/**
 * Marks the constant `sql` of a hot query, so that each connection parses and plans it once. It is
 * still run with `db.query`, which has no option for that.
 */
export function markPrepared(sql: string): string {
  statementNames.set(sql, statementNames.get(sql) ?? `arba_${statementNames.size}`);
  return sql;
}

/** The pool's client. pg prepares a statement when the query has a name. */
export class PreparingClient extends pg.Client {
  override query<Result>(query: unknown, ...parameters: unknown[]): Result {
    const name = statementNames.get(query);
    return Reflect.apply(super.query, this, [name ? { name, text: query } : query, ...parameters]);
  }
}
