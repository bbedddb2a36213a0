/* A name in curly quotes is read exactly as written. A closing quote inside it is doubled. */

const QUOTED = '“((?:[^”]|””)+)”';
const QUOTED_ENTRY = new RegExp(`^${QUOTED}(?: \\([^“()]*${QUOTED}\\))?[^\\p{L}\\p{N}❌]*$`, 'u');

export function quoteName(name: string): string {
  return `“${name.replaceAll('”', '””')}”`;
}

/** Reads `“name”` or `“name” (guest of “sponsor”)`. */
export function readQuotedEntry(text: string): { name: string; sponsorName?: string } | null {
  const [name, sponsorName] = (QUOTED_ENTRY.exec(text) ?? [])
    .slice(1)
    .map((quoted: string | undefined) => quoted?.replaceAll('””', '”').trim());
  return name ? { name, sponsorName } : null;
}
