import type { Person } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { PeopleSearch, PersonItem } from '@/components/lists';
import { Button, ListItem, Sheet } from '@/components/ui';
import { NameOnlyPlayerSheet } from '@/features/groups/components/NameOnlyPlayerSheet';
import { useCandidateSearch } from '@/features/sessions/hooks/useCandidateSearch';
import { useTranslation } from '@/i18n';

interface MemberPickerSheetProps {
  sessionId: string;
  onSelect: (person: Person) => void;
  onClose: () => void;
}

/** Finds a member who is not on the session's list, or creates a name-only player. */
export function MemberPickerSheet({
  sessionId,
  onSelect,
  onClose,
}: MemberPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const candidateSearch = useCandidateSearch(sessionId);
  return (
    <Sheet title={t('attendance.addPlayer')} onClose={onClose}>
      <PeopleSearch
        {...candidateSearch}
        emptyMessage={t('attendance.noCandidates')}
        renderPerson={(person) => (
          <PersonItem
            key={person.id}
            person={person}
            action={
              <Button
                isCompact
                variant="outlined"
                label={t('attendance.add')}
                accessibilityLabel={t('attendance.addNamed', { name: person.displayName })}
                onPress={() => onSelect(person)}
              />
            }
          />
        )}
      >
        <ListItem
          icon="user-plus"
          title={t('attendance.addByName')}
          subtitle={t('attendance.addByNameHint')}
          onPress={() => setIsCreating(true)}
        />
      </PeopleSearch>
      {isCreating && (
        <NameOnlyPlayerSheet
          scope={{ sessionId }}
          defaultName={candidateSearch.search}
          onCreated={onSelect}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Sheet>
  );
}
