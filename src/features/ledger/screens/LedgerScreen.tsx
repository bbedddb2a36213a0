import {
  resolveLedgerMonth,
  sumCharges,
  type Group,
  type LedgerFilter,
  type Person,
  type PlayerSums,
  type SessionSums,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { SegmentedTabs } from '@/components/inputs';
import { EmptyState, ListScreen } from '@/components/ui';
import { GroupLoader } from '@/features/groups/components/GroupLoader';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { LedgerChargeList } from '../components/LedgerChargeList';
import { LedgerExportButton } from '../components/LedgerExportButton';
import { LedgerFilters } from '../components/LedgerFilters';
import { LedgerRow } from '../components/LedgerRow';
import { LedgerTotalsCard } from '../components/LedgerTotalsCard';
import { PlayerChargesSheet } from '../components/PlayerChargesSheet';

const VIEWS = ['players', 'sessions'] as const;

function GroupLedger({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const params = { id: group.id };
  const [view, setView] = useState<(typeof VIEWS)[number]>('players');
  const [chosenFilter, setChosenFilter] = useState<LedgerFilter>({ status: 'open' });
  const [selectedUser, setSelectedUser] = useState<Person | null>(null);

  const filter = { ...chosenFilter, month: resolveLedgerMonth(chosenFilter, useNow()) };
  const input = { params, query: filter };
  const totals = useApiQuery('getLedgerTotals', input);
  const players = usePagedQuery('listLedgerPlayers', input, { enabled: view === 'players' });
  const sessions = usePagedQuery('listLedgerSessions', input, { enabled: view === 'sessions' });
  const emptyKey = filter.month ? 'noMatches' : 'allSettled';

  return (
    <>
      <ListScreen<PlayerSums | SessionSums>
        title={t('ledger.title')}
        subtitle={group.name}
        parentHref={`/groups/${group.id}`}
        actions={<LedgerExportButton group={group} filter={filter} />}
        query={view === 'players' ? players : sessions}
        getKey={(sums) => ('session' in sums ? sums.session.id : sums.user.id)}
        renderItem={(sums) => <LedgerRow sums={sums} onSelectUser={setSelectedUser} />}
        listHeader={
          <>
            <LedgerFilters
              group={group}
              filter={filter}
              onChange={(changes) => setChosenFilter({ ...chosenFilter, ...changes })}
            />
            {totals.data && <LedgerTotalsCard totals={totals.data} status={filter.status} />}
            <SegmentedTabs
              label={t('ledger.viewLabel')}
              options={VIEWS.map((value) => ({ value, label: t(`ledger.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon={filter.month ? 'search' : 'check'}
            title={t(`ledger.empty.${emptyKey}.title`)}
            message={t(`ledger.empty.${emptyKey}.message`)}
          />
        }
      />
      {selectedUser && (
        <PlayerChargesSheet
          ledgerId={group.id}
          scope={{ month: filter.month }}
          user={selectedUser}
          sums={players.data?.find(({ user }) => user.id === selectedUser.id) ?? sumCharges([])}
          onClose={() => setSelectedUser(null)}
        >
          <LedgerChargeList ledgerId={group.id} userId={selectedUser.id} filter={filter} />
        </PlayerChargesSheet>
      )}
    </>
  );
}

export function LedgerScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupLoader isAdminOnly title={t('ledger.title')}>
      {(group) => <GroupLedger group={group} />}
    </GroupLoader>
  );
}
