import {
  findSignup,
  getDueFils,
  getLedgerId,
  sumBilledTo,
  sumBy,
  summarizePayment,
  type Charge,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Avatar, Section, Text } from '@/components/ui';
import { formatRecord } from '@/features/attendance/attendanceText';
import { formatPersonName, joinDetails, useTranslation } from '@/i18n';
import { formatChargeTitle } from '../ledgerText';
import { ChargeCard } from './ChargeCard';
import { MoneyRow } from './MoneyRow';
import type { SessionChargesProps } from './OwnChargesCard';
import { PlayerChargesSheet } from './PlayerChargesSheet';

/** For admins: a money row for everyone who is billed in a session. */
export function BilledPlayers({ session, charges }: SessionChargesProps): ReactNode {
  const translator = useTranslation();
  const { t, locale } = translator;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { items, receipts, people } = charges;

  const players = people
    .filter(({ id }) => [...items, ...receipts].some(({ userId }) => userId === id))
    .sort((left, right) => left.displayName.localeCompare(right.displayName, locale))
    .map((user) => ({
      user,
      sums: sumBilledTo(user.id, items, receipts),
      charges: items.filter((charge) => charge.userId === user.id),
    }));
  if (players.length === 0) return null;
  const selected = players.find(({ user }) => user.id === selectedId);
  const owedFils = sumBy(players, ({ sums }) => Math.max(0, getDueFils(sums)));

  function formatFeeTimes({ kind, playerId }: Charge): string | undefined {
    const signup = findSignup(session, playerId);
    return signup && kind !== 'share' ? formatRecord(translator, session, signup) : undefined;
  }

  return (
    <Section
      title={t('split.players')}
      accessory={
        <Text variant="label" color={owedFils > 0 ? 'warning' : 'success'}>
          {t(owedFils > 0 ? 'split.stillOwed' : 'split.nothingOwed', { owedFils })}
        </Text>
      }
    >
      {players.map((player) => (
        <MoneyRow
          key={player.user.id}
          leading={<Avatar person={player.user} />}
          title={formatPersonName(translator, player.user)}
          subtitle={joinDetails(
            ...player.charges.map((charge) => formatChargeTitle(translator, charge, people)),
          )}
          summary={summarizePayment(player.sums)}
          onPress={() => setSelectedId(player.user.id)}
        />
      ))}
      {selected && (
        <PlayerChargesSheet
          ledgerId={getLedgerId(session)}
          scope={{ sessionId: session.id }}
          user={selected.user}
          sums={selected.sums}
          onClose={() => setSelectedId(null)}
        >
          {selected.charges.map((charge) => (
            <ChargeCard
              key={charge.id}
              ledgerId={getLedgerId(session)}
              charge={charge}
              title={formatChargeTitle(translator, charge, people)}
              note={formatFeeTimes(charge)}
            />
          ))}
        </PlayerChargesSheet>
      )}
    </Section>
  );
}
