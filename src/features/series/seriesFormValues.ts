import {
  amountTextSchema,
  formatAmountInput,
  gstDateSchema,
  opensBeforeStartCheck,
  seriesPlanSchema,
  toGstDate,
  type GstDate,
  type Instant,
  type Series,
} from '@arba/domain';
import { z } from 'zod';
import { createBlankFormInput } from '@/features/sessionForm/sessionFormValues';
import type { ApiForm } from '@/hooks/useApiForm';

export const seriesFormSchema = seriesPlanSchema
  .extend({ clubId: z.string().min(1), courtCostFils: amountTextSchema, fromDate: gstDateSchema })
  .check(opensBeforeStartCheck);

type SeriesFormInput = z.input<typeof seriesFormSchema>;
export type SeriesApiForm = ApiForm<SeriesFormInput, z.output<typeof seriesFormSchema>>;

export function createBlankSeriesInput(now: Instant): SeriesFormInput {
  const { date, cutoffLeadMin, ...plan } = createBlankFormInput(now);
  return {
    ...plan,
    weekdays: [],
    opensDaysBefore: 5,
    opensTime: '12:00',
    fromDate: toGstDate(now),
  };
}

export function toSeriesInput(series: Series, fromDate: GstDate): SeriesFormInput {
  const courtCostFils = formatAmountInput(series.courtCostFils);
  return { ...seriesPlanSchema.parse(series), courtCostFils, fromDate };
}
