import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, ListItem, Section, ShowMoreButton } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';
import { useSwitchRole } from '../hooks/useSwitchRole';
import { useWorkplace } from '../hooks/useWorkplace';

/** Leads to the user's other clubs, and back to playing. */
export function WorkplaceSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { preferences } = useStores();
  const currentClub = useWorkplace();
  const switchRole = useSwitchRole();
  const workplaces = usePagedQuery('listWorkplaces', {});
  const otherClubs = workplaces.data?.filter((club) => club.id !== currentClub.id);
  return (
    <Section title={t('clubs.switchTitle')}>
      <Card gap="none">
        <ListItem
          icon="repeat"
          title={t('clubs.switchToPlaying')}
          onPress={() => switchRole('player')}
        />
        {otherClubs?.map(({ id, name }) => (
          <ListItem
            key={id}
            icon="map-pin"
            title={t('clubs.switchToClub', { name })}
            onPress={() => preferences.setState({ workplaceId: id })}
          />
        ))}
        <ShowMoreButton query={workplaces} />
        <ListItem
          icon="plus"
          title={t('clubs.addClub')}
          onPress={() => router.push('/club/setup')}
        />
      </Card>
    </Section>
  );
}
