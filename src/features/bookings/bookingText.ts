import { formatGstDay, toInterval, type BookingEvent } from '@arba/domain';
import { formatCourts } from '@/features/clubs/clubText';
import { formatTimeRange, joinDetails, type Translator } from '@/i18n';

/** For example "Thu 4 Mar · 19:00–20:30". */
export function formatBookingTime(
  translator: Translator,
  slot: Pick<BookingEvent, 'start' | 'durationMin'>,
): string {
  return joinDetails(
    formatGstDay(slot.start, translator.locale),
    formatTimeRange(translator, toInterval(slot)),
  );
}

/** For example "2 courts" before the club has answered, and "Courts 1–2 · AED 600.00" after. */
export function formatBookingTerms(
  translator: Translator,
  { courts, courtNumbers, priceFils }: Pick<BookingEvent, 'courts' | 'courtNumbers' | 'priceFils'>,
): string {
  const { t } = translator;
  if (courtNumbers.length === 0) return t('clubs.courtCount', { count: courts });
  const courtsText = formatCourts(translator, courtNumbers);
  return priceFils === null ? courtsText : t('bookings.terms', { courts: courtsText, priceFils });
}
