import { listRowOptions, type ListChange, type RosterOutcome } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { PagedSection, PersonItem } from '@/components/lists';
import { Button, ListItem } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { RosterReviewState } from '../hooks/useRosterReview';
import { PlannedPlayerItem } from './PlannedPlayerItem';

const CHANGES = ['demoted', 'promoted', 'reordered', 'added'] as const;

interface ListChangesProps {
  review: RosterReviewState;
  outcome: RosterOutcome;
  onOpenRow: (key: string) => void;
}

/** Those on the session whom the pasted list does not name. Each is taken off unless kept. */
function MissingPlayers({ review, outcome }: Omit<ListChangesProps, 'onOpenRow'>): ReactNode {
  const { t } = useTranslation();
  const { rows, keptIds } = review.list;
  const undecidedRows = rows.filter((row) => row.match === 'undecided');
  const askedIds = undecidedRows.flatMap((row) => listRowOptions(rows, row)).map(({ id }) => id);
  const keptPeople = outcome.players.flatMap(({ rowKey, person }) => (!rowKey && person) || []);
  const people = [...outcome.removed.map((signup) => signup.user), ...keptPeople]
    .filter((person) => !askedIds.includes(person.id))
    .sort((left, right) => left.displayName.localeCompare(right.displayName));

  return (
    <PagedSection
      title={t('rosters.changes.missing')}
      items={people}
      renderItem={(person) => {
        const state = keptIds.includes(person.id) ? 'kept' : 'removed';
        const otherIds = keptIds.filter((id) => id !== person.id);
        return (
          <PersonItem
            key={person.id}
            person={person}
            subtitle={t(`rosters.missing.${state}.status`)}
            action={
              <Button
                isCompact
                variant="outlined"
                label={t(`rosters.missing.${state}.action`)}
                accessibilityLabel={t(`rosters.missing.${state}.namedAction`, {
                  name: person.displayName,
                })}
                onPress={() =>
                  review.updateList({
                    keptIds: state === 'kept' ? otherIds : [...otherIds, person.id],
                  })
                }
              />
            }
          />
        );
      }}
    />
  );
}

/** What the pasted list changes. Those for whom nothing changes are shown only on request. */
export function ListChanges({ review, outcome, onOpenRow }: ListChangesProps): ReactNode {
  const { t } = useTranslation();
  const [showsUnchanged, setShowsUnchanged] = useState(false);
  const rowsByKey = new Map(review.list.rows.map((row) => [row.key, row]));
  const entries = outcome.players.flatMap((player) => {
    const row = rowsByKey.get(player.rowKey ?? '');
    return row && row.match !== 'undecided' ? [{ player, row }] : [];
  });
  const unchangedCount = entries.filter(({ player }) => player.change === 'none').length;

  const renderSection = (change: ListChange): ReactNode => (
    <PagedSection
      key={change}
      title={t(`rosters.changes.${change}`)}
      items={entries.filter(({ player }) => player.change === change)}
      renderItem={({ player, row }) => (
        <PlannedPlayerItem
          key={player.id}
          review={review}
          player={player}
          row={row}
          onPress={() => onOpenRow(row.key)}
        />
      )}
    />
  );

  return (
    <>
      <MissingPlayers review={review} outcome={outcome} />
      {CHANGES.map(renderSection)}
      {showsUnchanged && renderSection('none')}
      {!showsUnchanged && unchangedCount > 0 && (
        <Button
          variant="plain"
          label={t('rosters.review.showUnchanged', { unchangedCount })}
          onPress={() => setShowsUnchanged(true)}
        />
      )}
      <PagedSection
        title={t('rosters.changes.excluded')}
        items={review.list.rows.filter((row) => row.match === 'excluded')}
        renderItem={({ key, name }) => (
          <ListItem key={key} title={name} onPress={() => onOpenRow(key)} />
        )}
      />
    </>
  );
}
