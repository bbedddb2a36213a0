import type { ReactNode } from 'react';
import { Button, Card, ListItem, Section, Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useShare } from '@/hooks/useShare';
import { useTranslation } from '@/i18n';

const CALENDAR_APPS = ['apple', 'google', 'outlook'] as const;

const REVOCATIONS = {
  replace: { endpoint: 'createCalendarLink', variant: 'outlined' },
  turnOff: { endpoint: 'revokeCalendarLink', variant: 'danger' },
} as const;

function RevokeButton({ kind }: { kind: keyof typeof REVOCATIONS }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { endpoint, variant } = REVOCATIONS[kind];
  const command = useApiCommand(endpoint);
  const label = t(`calendar.revoke.${kind}.action`);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`calendar.revoke.${kind}.title`),
      message: t('calendar.revokeMessage'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) await command.sendWithToast({}, t('calendar.revoked'));
  }

  return (
    <Button
      variant={variant}
      label={label}
      isBusy={command.isPending}
      onPress={confirmRevocation}
    />
  );
}

/** The feed's address, how to subscribe to it, and how to revoke it. */
export function CalendarLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { copyText } = useShare();
  return (
    <>
      <Card>
        <Text variant="strong">{t('calendar.linkTitle')}</Text>
        <Text color="quiet">{t('calendar.linkHint')}</Text>
        <Button
          variant="outlined"
          icon="copy"
          label={t('calendar.copy')}
          onPress={() => copyText(url)}
        />
      </Card>
      <Section title={t('calendar.howTo')}>
        <Card gap="xs">
          {CALENDAR_APPS.map((app) => (
            <ListItem
              key={app}
              title={t(`calendar.apps.${app}.name`)}
              subtitle={t(`calendar.apps.${app}.steps`)}
            />
          ))}
        </Card>
        <Text variant="caption" color="quiet">
          {t('calendar.delay')}
        </Text>
      </Section>
      <RevokeButton kind="replace" />
      <RevokeButton kind="turnOff" />
    </>
  );
}
