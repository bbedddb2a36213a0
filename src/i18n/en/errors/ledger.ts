export const ledgerErrors = {
  charge_waived: 'This charge was waived. Undo the waiver to settle it.',
  nothing_owed: 'Nothing is owed here any more.',
  balance_changed: 'The amount has just changed. Check it and try again.',
  receipt_settled: 'The organiser has already settled this payment. Ask them to undo it first.',
  reminder_too_soon: 'They were already reminded in the last 24 hours.',
};
