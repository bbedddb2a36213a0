import { formatGstDay, toGstDate, toInstant, type GstDate } from '@arba/domain';
import { useState } from 'react';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { useWorkplace } from './useWorkplace';

export interface DaySelection {
  date: GstDate;
  today: GstDate;
  /** Names the date and the club, under a screen's title. */
  subtitle: string;
  selectDate: (date: GstDate) => void;
}

/** Follows today, also past midnight, until another date is selected. */
export function useDaySelection(): DaySelection {
  const { t, locale } = useTranslation();
  const { name } = useWorkplace();
  const today = toGstDate(useNow());
  const [selectedDate, setSelectedDate] = useState<GstDate | null>(null);
  const date = selectedDate ?? today;
  return {
    date,
    today,
    subtitle: t('clubs.dayAtClub', { day: formatGstDay(toInstant(date), locale), name }),
    selectDate: (nextDate) => setSelectedDate(nextDate === today ? null : nextDate),
  };
}
