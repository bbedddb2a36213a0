import { listRosterPlayers, readRosterLines } from './parseRoster';
import { quoteName } from './parsing/quotedNames';

interface EntryNames {
  name: string;
  sponsorName?: string;
}

/**
 * Writes a line of a shared list with `formatLine`. Names that would be read back as something
 * else, such as "Tom & Jerry" or "Reserve", are put in quotes.
 */
export function formatRosterEntry(
  { name, sponsorName }: EntryNames,
  formatLine: (names: EntryNames) => string,
): string {
  const plainLine = formatLine({ name, sponsorName });
  const [player, ...others] = listRosterPlayers(readRosterLines(plainLine));
  const isReadBack =
    others.length === 0 &&
    player?.name === name &&
    player.sponsorName === sponsorName &&
    player.section === 'playing';
  if (isReadBack) return plainLine;
  return formatLine({ name: quoteName(name), sponsorName: sponsorName && quoteName(sponsorName) });
}
