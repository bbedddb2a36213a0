import type { ErrorMap } from '../api/definitions';

export const rulesErrors = {
  late_tier_duplicate: { status: 400, message: 'Two lateTiers have the same afterMin.' },
  whole_number_invalid: { status: 400, message: 'The text is not a whole number.' },
} satisfies ErrorMap;
