/** SQL that lowers the case of `expression` and removes accents, Arabic vowel marks and hamzas. */
export function buildFoldedNameSql(expression: string): string {
  return `lower(regexp_replace(normalize(${expression}, NFD), '[\u0300-\u036f\u064b-\u065f]', '', 'g'))`;
}

/** SQL that is true when `expression` contains the `:search` parameter, both folded. */
export function buildNameSearchSql(expression: string): string {
  return `strpos(${buildFoldedNameSql(expression)}, ${buildFoldedNameSql(':search')}) > 0`;
}
