import {
  estimateFullShareFils,
  estimateProvisionalShareFils,
  formatGstDay,
  getSessionEnd,
  hasStarted,
  isActive,
  isPastCutoff,
  toGstTime,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, ListItem } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { formatCutoffCountdown } from '../sessionText';
import { SessionStatus } from './SessionStatus';

function CostEstimate({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const fullShareFils = estimateFullShareFils(session);
  const shareFils = estimateProvisionalShareFils(session);
  return (
    <ListItem
      icon="pie-chart"
      title={t('sessions.share', { shareFils })}
      subtitle={
        shareFils === fullShareFils
          ? t('sessions.courtCost', { costFils: session.courtCostFils })
          : t('sessions.shareWhenFull', { shareFils: fullShareFils })
      }
    />
  );
}

/** Where, when, until when, and for about how much. */
export function SessionSummary({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t, locale } = translator;
  const now = useNow();
  return (
    <Card gap="none">
      <SessionStatus session={session} />
      <ListItem
        icon="map-pin"
        title={session.club.name}
        subtitle={t('sessions.schedule', {
          day: formatGstDay(session.start, locale),
          start: toGstTime(session.start),
          end: toGstTime(getSessionEnd(session)),
        })}
      />
      {isActive(session) && !hasStarted(session, now) && (
        <ListItem
          icon={isPastCutoff(session, now) ? 'lock' : 'clock'}
          title={formatCutoffCountdown(translator, session, now)}
          subtitle={t(isPastCutoff(session, now) ? 'sessions.cutoffWas' : 'sessions.cutoffHint', {
            cutoffAt: session.cutoff,
          })}
        />
      )}
      {isActive(session) && session.courtCostFils > 0 && <CostEstimate session={session} />}
    </Card>
  );
}
