import type { RosterSection } from '../schemas';
import { isNotesHeading, readHeading, splitAtHeadings, type Heading } from './headings';
import { readListItem, splitListItems, type ListItem } from './listItems';
import { readQuotedEntry } from './quotedNames';
import { readNames, type WrittenName } from './readNames';
import type { ListStatus } from './vocabulary';

export interface WrittenPlayer extends WrittenName {
  section: RosterSection;
}

/** What one non-empty line says. A line without players is skipped as a whole. */
export interface RosterLine {
  text: string;
  players: WrittenPlayer[];
  /** The parts beside its players that name nobody who is coming. */
  skippedParts: string[];
}

/** A line of a chat message, and its text without the sender's prefix. */
export interface MessageLine {
  line: RosterLine;
  body: string;
}

interface BlockItem extends ListItem {
  line: RosterLine;
  /** Set when the item follows a heading on the same line. */
  isLabelled?: boolean;
}

/** The items between two headings. `status` is absent before the first heading. */
interface Block {
  status?: ListStatus;
  items: BlockItem[];
}

/** Emoji that introduce a place, a date, a time, a price or a link. */
const DETAIL_LINE = /^[*_]?[📍📌🗺📅📆🗓⏰⌚⏱🕐-🕧💰💵💸💳🔗]/u;
const BOLD_LINE = /^[^\p{L}*]*\*[^*]+\*[^\p{L}*]*$/u;

const END_OF_LIST: Heading = { status: 'out', remainder: '' };

function splitItems(body: string): ListItem[] {
  if (DETAIL_LINE.test(body)) return [];
  const item = readListItem(body);
  return readQuotedEntry(item.text) ? [item] : splitAtHeadings(body).flatMap(splitListItems);
}

/** A numbered "TBC" or "reserve" is an unfilled slot, unless a colon makes it a heading. */
function readItemHeading({ text, marker }: ListItem): Heading | null {
  const isSlot = marker === 'number' && !text.includes(':');
  return isSlot || readQuotedEntry(text) ? null : readHeading(text);
}

function splitBlocks(lines: MessageLine[]): Block[] {
  let block: Block = { items: [] };
  const blocks = [block];
  for (const { line, body } of lines) {
    for (const item of splitItems(body)) {
      const endsList = block.items.at(-1)?.marker === 'number' && isNotesHeading(item.text);
      const heading = endsList ? END_OF_LIST : readItemHeading(item);
      if (!heading) {
        block.items.push({ ...item, line });
        continue;
      }
      const labelledItem = { ...readListItem(heading.remainder), line, isLabelled: true };
      const headedBlock = { status: heading.status, items: [labelledItem] };
      blocks.push(headedBlock);
      // "Out: Dan" is complete in itself, and the list above it may go on below.
      if (heading.status !== 'out' || !/\p{L}/u.test(heading.remainder)) block = headedBlock;
    }
  }
  return blocks;
}

/** A number without punctuation is a marker only in a run that counts up by one, or on a block's only item. */
function findNumberedItems(items: BlockItem[]): BlockItem[] {
  const candidates = items.filter((item) => item.number !== undefined);
  return candidates.filter(
    ({ marker, number = 0 }, index) =>
      marker === 'number' ||
      candidates[index - 1]?.number === number - 1 ||
      candidates[index + 1]?.number === number + 1 ||
      items.every((item) => item.isLabelled || item === candidates[index]),
  );
}

/** Where a block has numbers or bullets, the unmarked lines around them are conversation. */
function findEntryItems({ items }: Block): BlockItem[] {
  const numberedItems = new Set(findNumberedItems(items));
  const firstNumberedIndex = items.findIndex((item) => numberedItems.has(item));
  const isMarked = (item: BlockItem, index: number): boolean =>
    numberedItems.has(item) || (item.marker === 'bullet' && index > firstNumberedIndex);
  if (items.some(isMarked)) {
    return items.filter((item, index) => item.isLabelled || isMarked(item, index));
  }

  const bareItems = items.filter((item) => item.marker === 'none');
  const [isFirstBold, isSecondBold] = bareItems.map((item) => BOLD_LINE.test(item.text));
  return isFirstBold && !isSecondBold ? bareItems.slice(1) : bareItems;
}

function readBlock(block: Block): void {
  const entryItems = new Set(block.status === 'out' ? [] : findEntryItems(block));
  for (const item of block.items) {
    const { line, text, marker } = item;
    const { names, skipped } = entryItems.has(item)
      ? readNames(text, marker === 'number' || marker === 'bullet')
      : { names: [], skipped: [text.trim()] };
    for (const name of names) {
      const isStandby = name.hasStandbyNote || block.status === 'standby';
      line.players.push({ ...name, section: isStandby ? 'standby' : 'playing' });
    }
    line.skippedParts.push(...skipped.filter(Boolean));
  }
}

/** Fills in the `players` and `skippedParts` of each of a message's lines. */
export function readMessage(lines: MessageLine[]): void {
  const blocks = splitBlocks(lines);
  const hasHeadedPlayers = blocks.some(
    (block) =>
      block.status === 'playing' &&
      findEntryItems(block).some(({ text }) => readNames(text, false).names.length > 0),
  );
  for (const block of blocks) {
    const isTitle =
      hasHeadedPlayers &&
      !block.status &&
      findEntryItems(block).every(({ marker }) => marker === 'none');
    readBlock(isTitle ? { ...block, status: 'out' } : block);
  }
}
