import { isGuideEmpty, type ClubGuide } from '@arba/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  getUsableData,
  type ScreenFrameProps,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { DirectionsButton } from '../components/DirectionsButton';
import { GuideCard } from '../components/GuideCard';
import { GuideEditor } from '../components/GuideEditor';

function GuideContent({ guide }: { guide: ClubGuide }): ReactNode {
  const { t } = useTranslation();
  if (!isGuideEmpty(guide)) return <GuideCard guide={guide} />;
  return (
    <EmptyState icon="map" title={t('guides.emptyTitle')} message={t('guides.emptyForPlayer')} />
  );
}

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, clubId } = useLocalSearchParams<{ id: string; clubId: string }>();
  const isAdmin = useApiQuery('getGroup', { params: { id } }).data?.role === 'admin';
  const query = useApiQuery('getClubGuide', { params: { id, clubId } });
  const guide = getUsableData(query);
  const [mode, setMode] = useState<'read' | 'edit' | null>(null);
  const frame: ScreenFrameProps = {
    title: t('guides.title'),
    subtitle: guide?.club.name,
    parentHref: `/groups/${id}/guides`,
  };

  // Kept in state, so that the editor stays open when adding a court map publishes the guide.
  if (mode === null && isAdmin && guide && isGuideEmpty(guide)) setMode('edit');

  if (guide && mode === 'edit') {
    return <GuideEditor frame={frame} guide={guide} onSaved={() => setMode('read')} />;
  }
  return (
    <Screen
      {...frame}
      actions={
        guide &&
        isAdmin && (
          <IconButton icon="edit-2" label={t('guides.edit')} onPress={() => setMode('edit')} />
        )
      }
      footer={guide && <DirectionsButton club={guide.club} entrancePin={guide.entrancePin} />}
    >
      <QueryView query={query}>{(loaded) => <GuideContent guide={loaded} />}</QueryView>
    </Screen>
  );
}
