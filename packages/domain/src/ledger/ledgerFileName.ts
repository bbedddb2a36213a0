import type { GstMonth } from './schemas';

const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

/** For example "Dawn Patrol ledger 2027-03.csv". Keeps only the letters and digits of the name. */
export function getLedgerFileName(groupName: string, month?: GstMonth): string {
  const parts = [groupName.replace(NON_WORD_CHARACTERS, ' ').trim(), 'ledger', month];
  return `${parts.filter(Boolean).join(' ')}.csv`;
}
