import type { Club } from '@arba/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SubmitButton } from '@/components/inputs';
import { Banner, Button, Card, IconButton, ListItem, Screen } from '@/components/ui';
import { InvitePanel } from '@/features/invites/components/InvitePanel';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';
import { ClubFields } from '../components/ClubFields';
import { useClubForm } from '../hooks/useClubForm';
import { useSwitchRole } from '../hooks/useSwitchRole';

function DetailsStep({ onCreated }: { onCreated: (club: Club) => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const switchRole = useSwitchRole();
  const hasClub = Boolean(usePagedQuery('listWorkplaces', {}).data?.length);
  const form = useClubForm(undefined, onCreated);
  useDiscardGuard(form);
  return (
    <Screen
      title={t('clubs.setup.title')}
      subtitle={t('clubs.setup.subtitle')}
      parentHref={hasClub ? '/club' : undefined}
      actions={
        !hasClub && (
          <IconButton
            icon="x"
            label={t('clubs.switchToPlaying')}
            onPress={() => switchRole('player')}
          />
        )
      }
      footer={<SubmitButton form={form} label={t('clubs.setup.save')} />}
    >
      <ClubFields form={form} />
      <Card gap="none">
        <ListItem
          icon="link"
          title={t('clubs.setup.join')}
          subtitle={t('clubs.setup.joinHint')}
          onPress={() => router.push('/join')}
        />
      </Card>
    </Screen>
  );
}

function StaffStep({ club: { id, name } }: { club: Club }): ReactNode {
  const { t } = useTranslation();
  const switchRole = useSwitchRole();
  return (
    <Screen
      title={t('clubs.staff.invite')}
      footer={<Button label={t('clubs.setup.open')} onPress={() => switchRole('club')} />}
    >
      <Banner
        tone="success"
        title={t('clubs.setup.readyTitle', { name })}
        message={t('clubs.setup.readyMessage')}
      />
      <InvitePanel target={{ type: 'club', id }} />
    </Screen>
  );
}

export function ClubSetupScreen(): ReactNode {
  const { preferences } = useStores();
  const [club, setClub] = useState<Club>();

  function selectClub(createdClub: Club): void {
    preferences.setState({ workplaceId: createdClub.id });
    setClub(createdClub);
  }

  return club ? <StaffStep club={club} /> : <DetailsStep onCreated={selectClub} />;
}
