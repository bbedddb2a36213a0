import {
  getMatchedIds,
  getMatchedPerson,
  getNameKey,
  isListed,
  listRowOptions,
  type Person,
  type ReviewRow,
  type Session,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { RadioField } from '@/components/inputs';
import { PeopleSearch, PersonItem } from '@/components/lists';
import { Button, Column, Sheet } from '@/components/ui';
import { useCandidateSearch } from '@/features/sessions/hooks/useCandidateSearch';
import { useTranslation } from '@/i18n';

interface MatchFieldProps {
  session: Session;
  /** The other rows, whose people cannot be chosen again. */
  otherRows: ReviewRow[];
  row: ReviewRow;
  onChange: (match: ReviewRow['match']) => void;
}

/** Searches the session's unmatched players and the other members. */
function PersonPicker({ session, otherRows, onChange }: Omit<MatchFieldProps, 'row'>): ReactNode {
  const { t } = useTranslation();
  const { search, onSearchChange, query: members } = useCandidateSearch(session.id);
  const listedPeople = session.signups
    .filter(isListed)
    .map((signup) => signup.user)
    .filter((person) => getNameKey(person.displayName).includes(getNameKey(search)));
  const matchedIds = getMatchedIds(otherRows);
  const people =
    members.data && [...listedPeople, ...members.data].filter(({ id }) => !matchedIds.has(id));

  return (
    <PeopleSearch<Person>
      search={search}
      onSearchChange={onSearchChange}
      query={{ ...members, data: people }}
      emptyMessage={t('attendance.noCandidates')}
      renderPerson={(person) => (
        <PersonItem key={person.id} person={person} onPress={() => onChange(person)} />
      )}
    />
  );
}

/** Chooses whom a written name stands for. */
export function MatchField({ session, otherRows, row, onChange }: MatchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const selected = getMatchedPerson(row);
  const alternatives = listRowOptions(otherRows, row);
  const isCandidate = alternatives.some(({ id }) => id === selected?.id);
  const people = selected && !isCandidate ? [selected, ...alternatives] : alternatives;

  function selectSearchResult(match: ReviewRow['match']): void {
    onChange(match);
    setIsSearching(false);
  }

  return (
    <Column>
      <RadioField<ReviewRow['match']>
        label={t('rosters.row.who')}
        value={people.find(({ id }) => id === selected?.id) ?? row.match}
        onChange={onChange}
        options={[
          ...people.map((person) => ({
            value: person,
            label: person.displayName,
            description: t('sessions.level', { level: person.level }),
          })),
          { value: 'new', label: t('rosters.row.new'), description: t('rosters.row.newHint') },
          { value: 'excluded', label: t('rosters.row.exclude') },
        ]}
      />
      <Button
        variant="plain"
        icon="search"
        label={t('rosters.row.search')}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <Sheet title={t('rosters.row.search')} onClose={() => setIsSearching(false)}>
          <PersonPicker session={session} otherRows={otherRows} onChange={selectSearchResult} />
        </Sheet>
      )}
    </Column>
  );
}
