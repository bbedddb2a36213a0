import {
  isActive,
  isFinished,
  sumBilledTo,
  summarizePayment,
  type Session,
  type SessionCharges,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner, Card, QueryView, Screen, Section } from '@/components/ui';
import { RulesSummary } from '@/features/rules/components/RulesSummary';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { useAccount } from '@/hooks/useAccount';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { formatPastInstant, useTranslation } from '@/i18n';
import { BilledPlayers } from '../components/BilledPlayers';
import { ClaimButton } from '../components/ClaimButton';
import { ProvisionalSplit } from '../components/ProvisionalSplit';
import { SessionMoneyCard } from '../components/SessionMoneyCard';
import { SettleReceiptsButton } from '../components/SettleReceiptsButton';
import { SplitAdminLinks } from '../components/SplitAdminLinks';
import { SplitWorking } from '../components/SplitWorking';

/** Returns null when there is nothing to do, so that the screen shows no footer. */
function renderMainAction(session: Session, charges: SessionCharges, userId: string): ReactNode {
  if (!isFinished(session)) return null;
  if (session.role === 'admin') {
    const receiptCount = charges.receipts.filter((receipt) => receipt.pendingFils > 0).length;
    return receiptCount > 0 ? (
      <SettleReceiptsButton session={session} receiptCount={receiptCount} />
    ) : null;
  }
  const { status, amountFils } = summarizePayment(
    sumBilledTo(userId, charges.items, charges.receipts),
  );
  return status === 'owed' ? <ClaimButton sessionId={session.id} amountFils={amountFils} /> : null;
}

function SessionSplit({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const now = useNow();
  const { id: userId } = useAccount();
  const query = useApiQuery('getSessionCharges', { params: { id: session.id } });
  const isAdmin = session.role === 'admin';
  return (
    <Screen
      title={t('split.title')}
      subtitle={t('split.subtitle', {
        start: formatPastInstant(translator, session.start, now),
        clubName: session.club.name,
      })}
      parentHref={`/sessions/${session.id}`}
      footer={query.data && renderMainAction(session, query.data, userId)}
    >
      <QueryView query={query}>
        {(charges) => (
          <>
            {session.state === 'cancelled' && (
              <Banner tone="neutral" message={t('split.cancelled')} />
            )}
            <SessionMoneyCard session={session} />
            {isActive(session) && <ProvisionalSplit session={session} charges={charges} />}
            {isAdmin && isFinished(session) && (
              <BilledPlayers session={session} charges={charges} />
            )}
            {charges.working.length > 0 && (
              <Section title={t('split.working')}>
                <Card>
                  <SplitWorking working={charges.working} people={charges.people} />
                </Card>
              </Section>
            )}
            {isAdmin && <SplitAdminLinks session={session} charges={charges} />}
            {isActive(session) && (
              <Section title={t('split.rules')}>
                <RulesSummary rules={session.rules} />
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function SplitScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader title={t('split.title')}>
      {(session) => <SessionSplit session={session} />}
    </SessionLoader>
  );
}
