/**
 * SQL that is true when `expression` contains the `:search` parameter. The database's `fold_name`
 * lowers their case and removes accents, Arabic vowel marks and hamzas.
 */
export function buildNameSearchSql(expression: string): string {
  return `strpos(fold_name(${expression}), fold_name(:search)) > 0`;
}
