import {
  getDelayedCheckInReceipt,
  getMinutesBetween,
  isBefore,
  toGstTime,
  type Instant,
  type Session,
  type Signup,
} from '@arba/domain';
import { joinDetails, type Translator } from '@/i18n';

/** For example "Arrived 19:42, 12 min late". */
export function formatArrival(
  translator: Translator,
  session: Session,
  checkInAt: Instant,
): string {
  const minutesLate = getMinutesBetween(session.start, checkInAt);
  const time = toGstTime(checkInAt);
  if (minutesLate <= 0) return translator.t('attendance.arrived', { time });
  const duration = translator.t('common.minutes', { count: minutesLate });
  return translator.t('attendance.arrivedLate', { time, duration });
}

/** What an admin needs to judge a signup: how and when it was checked in, or dropped too late. */
export function formatRecord(translator: Translator, session: Session, signup: Signup): string {
  const { t } = translator;
  const { checkInAt, checkInMethod, dropTappedAt, offeredAt } = signup;
  const receivedAt = getDelayedCheckInReceipt(signup);
  return joinDetails(
    checkInAt && formatArrival(translator, session, checkInAt),
    receivedAt && t('attendance.received', { time: toGstTime(receivedAt) }),
    checkInMethod && checkInMethod !== 'geofence' && t(`attendance.methods.${checkInMethod}`),
    offeredAt &&
      (dropTappedAt && isBefore(dropTappedAt, session.cutoff)
        ? t('attendance.dropReceivedLate', { dropTappedAt, offeredAt })
        : t('attendance.dropped', { offeredAt })),
  );
}
