import { LIMITS, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Button, Row, Section } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useChangeCourts } from '../hooks/useChangeCourts';

export function CourtButtons({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { changeCourts, isPending } = useChangeCourts(session);
  return (
    <Section
      title={t('sessions.admin.courtsAndCost', {
        count: session.courts,
        costFils: session.courtCostFils,
      })}
    >
      <Row wrap>
        <Button
          grow
          isCompact
          variant="outlined"
          icon="minus"
          label={t('sessions.admin.releaseCourt')}
          disabled={isPending || session.courts === 1}
          onPress={() => changeCourts(session.courts - 1)}
        />
        <Button
          grow
          isCompact
          variant="outlined"
          icon="plus"
          label={t('sessions.admin.addCourt')}
          disabled={isPending || session.courts === LIMITS.sessionCourts}
          onPress={() => changeCourts(session.courts + 1)}
        />
      </Row>
    </Section>
  );
}
