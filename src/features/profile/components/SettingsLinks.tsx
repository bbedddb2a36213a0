import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, ListItem, Section } from '@/components/ui';
import { useSwitchRole } from '@/features/clubs/hooks/useSwitchRole';
import { useTranslation } from '@/i18n';

const SETTINGS = [
  { segment: 'appearance', icon: 'droplet' },
  { segment: 'reminders', icon: 'clock' },
  { segment: 'notices', icon: 'mail' },
  { segment: 'calendar', icon: 'calendar' },
  { segment: 'account', icon: 'shield' },
] as const;

export function SettingsLinks(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const switchRole = useSwitchRole();

  return (
    <Section title={t('profile.settingsTitle')}>
      <Card gap="none">
        {SETTINGS.map(({ segment, icon }) => (
          <ListItem
            key={segment}
            icon={icon}
            title={t(`profile.settings.${segment}`)}
            onPress={() => router.push(`/settings/${segment}`)}
          />
        ))}
      </Card>
      <Card>
        <ListItem
          icon="grid"
          title={t('profile.switchToClub')}
          subtitle={t('profile.switchToClubHint')}
          onPress={() => switchRole('club')}
        />
      </Card>
    </Section>
  );
}
