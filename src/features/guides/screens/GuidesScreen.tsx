import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyState, FloatingButton, ListScreen } from '@/components/ui';
import { ClubPickerSheet } from '@/features/clubs/components/ClubPickerSheet';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { useRouteId } from '@/hooks/useRouteId';
import { useTranslation } from '@/i18n';
import { GuideSummaryCard } from '../components/GuideSummaryCard';

export function GuidesScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const params = { id: useRouteId() };
  const group = useApiQuery('getGroup', { params }).data;
  const guides = usePagedQuery('listClubGuides', { params });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isAdmin = group?.role === 'admin';

  function openGuide(clubId: string): void {
    setIsPickerOpen(false);
    router.push(`/groups/${params.id}/guides/${clubId}`);
  }

  return (
    <>
      <ListScreen
        title={t('guides.listTitle')}
        subtitle={group?.name}
        parentHref={`/groups/${params.id}`}
        query={guides}
        getKey={(guide) => guide.clubId}
        renderItem={(guide) => (
          <GuideSummaryCard guide={guide} onPress={() => openGuide(guide.clubId)} />
        )}
        emptyState={
          <EmptyState
            icon="map"
            title={t('guides.emptyListTitle')}
            message={t(isAdmin ? 'guides.emptyForAdmin' : 'guides.emptyForPlayer')}
          />
        }
        floatingButton={
          isAdmin && (
            <FloatingButton
              label={t('guides.write')}
              isExtended={guides.data?.length === 0}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      />
      {isPickerOpen && (
        <ClubPickerSheet onSelect={openGuide} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
