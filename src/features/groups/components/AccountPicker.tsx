import type { Person } from '@arba/domain';
import type { ReactNode } from 'react';
import { SearchField } from '@/components/inputs';
import { PersonItem } from '@/components/lists';
import { Column, QueryView, ShowMoreButton, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMemberSearch } from '../hooks/useMemberSearch';

interface AccountPickerProps {
  groupId: string;
  excludedUserId?: string;
  onSelect: (person: Person) => void;
}

/** Chooses one of the group's members who have an account. */
export function AccountPicker({
  groupId,
  excludedUserId,
  onSelect,
}: AccountPickerProps): ReactNode {
  const { t } = useTranslation();
  const { members, searchField } = useMemberSearch(groupId, 'account');
  return (
    <>
      <SearchField {...searchField} />
      <QueryView query={members}>
        {(items) => {
          const candidates = items.filter((member) => member.userId !== excludedUserId);
          if (candidates.length === 0) return <Text color="quiet">{t('members.noAccounts')}</Text>;
          return (
            <Column gap="xs">
              {candidates.map(({ user }) => (
                <PersonItem key={user.id} person={user} onPress={() => onSelect(user)} />
              ))}
              <ShowMoreButton query={members} />
            </Column>
          );
        }}
      </QueryView>
    </>
  );
}
