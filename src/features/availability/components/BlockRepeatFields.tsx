import {
  addDaysTo,
  createRange,
  formatGstDay,
  getNextWeekdayDate,
  getWeekday,
  toGstDate,
  toInstant,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField, FormField, MultiChipField, SwitchField } from '@/components/inputs';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import type { BlockForm } from '../blockForm';

const LISTED_WEEK_COUNT = 6;
const DEFAULT_WEEK_COUNT = 12;

/** Offers the coming weeks, and any later date that was skipped from the grid. */
function SkippedDatesField({ form }: { form: BlockForm }): ReactNode {
  const { t, locale } = useTranslation();
  const today = toGstDate(useNow());
  const [firstDate, lastDate, skippedDates] = useWatch({
    control: form.control,
    name: ['date', 'lastDate', 'skippedDates'],
  });
  const nextDate = firstDate > today ? firstDate : getNextWeekdayDate(today, getWeekday(firstDate));
  const comingDates = createRange(0, LISTED_WEEK_COUNT - 1).map((week) =>
    addDaysTo(nextDate, week * 7),
  );
  const options = [...new Set([...comingDates, ...skippedDates])]
    .filter((date) => date >= nextDate && (lastDate === null || date <= lastDate))
    .sort()
    .map((date) => ({ value: date, label: formatGstDay(toInstant(date), locale) }));
  return (
    <FormField form={form} name="skippedDates">
      {(field) => <MultiChipField {...field} label={t('blocks.skippedDates')} options={options} />}
    </FormField>
  );
}

export function BlockRepeatFields({ form }: { form: BlockForm }): ReactNode {
  const { t } = useTranslation();
  const [date, isWeekly] = useWatch({ control: form.control, name: ['date', 'isWeekly'] });
  const defaultLastDate = addDaysTo(date, isWeekly ? DEFAULT_WEEK_COUNT * 7 : 1);
  return (
    <>
      <FormField form={form} name="isWeekly">
        {(field) => (
          <SwitchField
            label={t('blocks.repeatWeekly')}
            value={field.value}
            onChange={(value) => {
              field.onChange(value);
              form.setValue('lastDate', null);
            }}
          />
        )}
      </FormField>
      <FormField form={form} name="lastDate">
        {({ value, onChange, error }) => (
          <>
            <SwitchField
              label={t(isWeekly ? 'blocks.hasLastDate' : 'blocks.spansDays')}
              value={value !== null}
              onChange={(hasLastDate) => onChange(hasLastDate ? defaultLastDate : null)}
            />
            {value !== null && (
              <DateTimeField
                mode="date"
                label={t('blocks.lastDate')}
                value={value}
                onChange={onChange}
                error={error}
              />
            )}
          </>
        )}
      </FormField>
      {isWeekly && <SkippedDatesField form={form} />}
    </>
  );
}
