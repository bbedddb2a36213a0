import type { ErrorMap } from '../api/definitions';

export const ledgerErrors = {
  charge_waived: { status: 409, message: 'The charge is waived; undo the waiver to settle it.' },
  nothing_owed: { status: 409, message: 'The outstanding amount is not positive.' },
  balance_changed: { status: 409, message: 'The outstanding amount differs from expectedFils.' },
  receipt_settled: { status: 409, message: 'An admin has settled the receipt.' },
  reminder_too_soon: { status: 429, message: 'The player was reminded in the last 24 hours.' },
} satisfies ErrorMap;
