/**
 * SQL that is true when `foldedNameSql` contains the `:search` parameter. The database's `fold_name`
 * lowers a name's case and removes accents, Arabic vowel marks and hamzas.
 */
export function buildNameSearchSql(foldedNameSql: string): string {
  return `strpos(${foldedNameSql}, fold_name(:search)) > 0`;
}
