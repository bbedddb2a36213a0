export const FILS_PER_DIRHAM = 100;

const dirhamFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** For example "AED 1,200.50". */
export function formatFils(amountFils: number): string {
  return `AED ${dirhamFormat.format(amountFils / FILS_PER_DIRHAM)}`;
}

/** The text that pre-fills an amount field, for example "300" or "86.40". */
export function formatAmountInput(amountFils: number): string {
  const fractionDigits = amountFils % FILS_PER_DIRHAM === 0 ? 0 : 2;
  return (amountFils / FILS_PER_DIRHAM).toFixed(fractionDigits);
}
