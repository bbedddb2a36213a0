import type { Person } from '@arba/domain';
import type { ReactNode } from 'react';
import { Avatar, ListItem, type ListItemProps } from '@/components/ui';
import { formatPersonName, useTranslation } from '@/i18n';

interface PersonItemProps extends Omit<ListItemProps, 'title' | 'leading'> {
  person: Person;
}

/** A person's avatar and name, above their level unless a `subtitle` is given. */
export function PersonItem({ person, subtitle, ...item }: PersonItemProps): ReactNode {
  const translator = useTranslation();
  return (
    <ListItem
      {...item}
      leading={<Avatar person={person} />}
      title={formatPersonName(translator, person)}
      subtitle={subtitle || translator.t('sessions.level', { level: person.level })}
    />
  );
}
