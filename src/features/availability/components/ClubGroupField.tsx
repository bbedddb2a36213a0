import type { ReactNode } from 'react';
import { ChipField, type InputProps } from '@/components/inputs';
import { ShowMoreButton } from '@/components/ui';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';

/** Chooses among the groups that have asked the club for courts, or none of them. */
export function ClubGroupField({
  noneLabel,
  ...field
}: InputProps<string | null> & { noneLabel: string }): ReactNode {
  const { t } = useTranslation();
  const groups = usePagedQuery('listClubGroups', { params: { id: useWorkplace().id } });
  const groupOptions = groups.data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return (
    <>
      <ChipField
        {...field}
        hint={t('clubs.groupsHint')}
        options={[{ value: null, label: noneLabel }, ...groupOptions]}
      />
      <ShowMoreButton query={groups} />
    </>
  );
}
