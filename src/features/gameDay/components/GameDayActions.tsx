import type { Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Button, Row } from '@/components/ui';
import { DirectionsButton } from '@/features/guides/components/DirectionsButton';
import { useOwnActions } from '@/features/sessions/hooks/useOwnActions';
import { useTranslation } from '@/i18n';
import { useCheckIn } from '../hooks/useCheckIn';
import { useSessionGuide } from '../hooks/useSessionGuide';

export function GameDayActions({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const guide = useSessionGuide(session);
  const { checkIn, isLocating } = useCheckIn(session);
  const canCheckIn = useOwnActions(session).includes('checkIn');
  return (
    <Row wrap>
      <DirectionsButton
        grow
        variant={canCheckIn ? 'outlined' : 'solid'}
        club={session.club}
        entrancePin={guide?.entrancePin}
      />
      {canCheckIn && (
        <Button
          grow
          icon="map-pin"
          label={t('sessions.actions.checkIn')}
          isBusy={isLocating}
          onPress={checkIn}
        />
      )}
    </Row>
  );
}
