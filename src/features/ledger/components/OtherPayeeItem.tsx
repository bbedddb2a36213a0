import { useState, type ReactNode } from 'react';
import { PeopleSearch, PersonItem } from '@/components/lists';
import { ListItem } from '@/components/ui';
import { useCandidateSearch } from '@/features/sessions/hooks/useCandidateSearch';
import { useTranslation } from '@/i18n';

interface OtherPayeeItemProps {
  sessionId: string;
  onSelect: (userId: string) => void;
}

/** Expands into a search of the members who are not on the session's list. */
export function OtherPayeeItem({ sessionId, onSelect }: OtherPayeeItemProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const candidateSearch = useCandidateSearch(sessionId, { enabled: isExpanded });
  if (!isExpanded) {
    return (
      <ListItem
        icon="search"
        title={t('split.payee.otherMember')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <PeopleSearch
      {...candidateSearch}
      emptyMessage={t('split.payee.noOthers')}
      renderPerson={(person) => (
        <PersonItem key={person.id} person={person} onPress={() => onSelect(person.id)} />
      )}
    />
  );
}
