import { z } from 'zod';
import { createTextSchema } from '../api/issues';
import { formatAmountInput, toFailure, toSuccess, type Result } from '../common';
import { normalizeDigits, normalizeLine } from '../input/normalize';
import { amountTextSchema } from '../input/schemas';
import { normalizeRules } from './compareRules';
import { lateTierSchema, rulesSchema, type Rules } from './schemas';

function parseWholeNumber(text: string): Result<number, 'required' | 'whole_number_invalid'> {
  const digits = normalizeDigits(normalizeLine(text));
  if (digits === '') return toFailure('required');
  return /^\d{1,9}$/.test(digits) ? toSuccess(Number(digits)) : toFailure('whole_number_invalid');
}

const wholeNumberTextSchema = createTextSchema(parseWholeNumber);

const lateTierFormSchema = z.object({
  afterMin: wholeNumberTextSchema.pipe(lateTierSchema.shape.afterMin),
  feeFils: amountTextSchema,
});

/** The rules as typed in the editor, with numbers as text and fees in dirhams; outputs `Rules`. */
export const rulesFormSchema = rulesSchema.extend({
  cutoffHours: wholeNumberTextSchema.pipe(rulesSchema.shape.cutoffHours),
  lateTiers: z.array(lateTierFormSchema).pipe(rulesSchema.shape.lateTiers),
  noShowFeeFils: amountTextSchema,
});

export type RulesFormValues = z.input<typeof rulesFormSchema>;

export function toRulesFormValues(rules: Rules): RulesFormValues {
  const { cutoffHours, lateTiers, noShowFeeFils, ...choices } = normalizeRules(rules);
  return {
    ...choices,
    cutoffHours: String(cutoffHours),
    lateTiers: lateTiers.map(({ afterMin, feeFils }) => ({
      afterMin: String(afterMin),
      feeFils: formatAmountInput(feeFils),
    })),
    noShowFeeFils: formatAmountInput(noShowFeeFils),
  };
}
