import { toGstTime, type AttendanceMark, type Session, type Signup } from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner, Button, Row } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { formatPersonName, useTranslation } from '@/i18n';

/** A check-in that reached the server after the finish; absent if `signup` has none. */
export function CheckInClaim({ session, signup }: { session: Session; signup: Signup }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const correctSession = useApiCommand('correctSession');
  const { userId, claimedCheckInAt, checkInReceivedAt } = signup;
  if (!claimedCheckInAt || !checkInReceivedAt) return null;

  function sendMark(mark: AttendanceMark, successMessage: string): void {
    void correctSession.sendWithToast(
      { params: { id: session.id }, body: { marks: [mark] } },
      successMessage,
    );
  }

  return (
    <Banner
      tone="warning"
      title={formatPersonName(translator, signup.user)}
      message={t('attendance.claim.message', {
        time: toGstTime(claimedCheckInAt),
        receivedAt: checkInReceivedAt,
      })}
    >
      <Row>
        <Button
          grow
          isCompact
          label={t('attendance.claim.accept')}
          disabled={correctSession.isPending}
          onPress={() =>
            sendMark(
              { userId, attendance: 'present', checkInAt: claimedCheckInAt },
              t('attendance.claim.accepted'),
            )
          }
        />
        <Button
          grow
          isCompact
          variant="danger"
          label={t('attendance.claim.refuse')}
          disabled={correctSession.isPending}
          onPress={() => sendMark({ userId, attendance: 'noShow' }, t('attendance.claim.refused'))}
        />
      </Row>
    </Banner>
  );
}
