import type { ReactNode } from 'react';
import { Card, Icon, Row, Screen, Text, type IconName } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';

const TOPICS = [
  { name: 'stored', icon: 'database' },
  { name: 'visibility', icon: 'eye' },
  { name: 'location', icon: 'map-pin' },
  { name: 'sharing', icon: 'shield' },
  { name: 'choices', icon: 'sliders' },
] as const;

interface TopicCardProps {
  icon: IconName;
  title: string;
  body: string;
}

function TopicCard({ icon, title, body }: TopicCardProps): ReactNode {
  return (
    <Card>
      <Row>
        <Icon name={icon} color="accent" />
        <Text grow variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
      </Row>
      <Text selectable>{body}</Text>
    </Card>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useApiQuery('getServerInfo', {}).data?.operatorEmail;
  return (
    <Screen title={t('privacy.title')} parentHref="/">
      {TOPICS.map(({ name, icon }) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`privacy.topics.${name}.title`)}
          body={t(`privacy.topics.${name}.body`)}
        />
      ))}
      {email ? (
        <TopicCard
          icon="mail"
          title={t('privacy.contactTitle')}
          body={t('privacy.contactBody', { email })}
        />
      ) : null}
    </Screen>
  );
}
