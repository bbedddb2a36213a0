import type { ReactNode } from 'react';
import { Button, EmptyState, QueryView, Screen } from '@/components/ui';
import { useServices } from '@/core/services';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { CalendarLink } from '../components/CalendarLink';

function CreateLinkButton(): ReactNode {
  const { t } = useTranslation();
  const createLink = useApiCommand('createCalendarLink');
  return (
    <Button
      icon="link"
      label={t('calendar.create')}
      isBusy={createLink.isPending}
      onPress={() => createLink.sendWithToast({})}
    />
  );
}

function SubscribeButton({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { externalApps, clipboard } = useServices();
  const toast = useToast();

  async function copyFeedUrl(): Promise<void> {
    await clipboard.writeText(url);
    toast.showToast({ message: t('calendar.noApp'), tone: 'warning' });
  }

  return (
    <Button
      icon="calendar"
      label={t('calendar.subscribe')}
      onPress={() =>
        externalApps.openCalendarFeed(url.replace(/^https?:/, 'webcal:')).catch(copyFeedUrl)
      }
    />
  );
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const link = useApiQuery('getCalendarLink', {});
  const url = link.data?.url;

  return (
    <Screen
      title={t('calendar.title')}
      parentHref="/profile"
      footer={link.data && (url ? <SubscribeButton url={url} /> : <CreateLinkButton />)}
    >
      <QueryView query={link}>
        {() =>
          url ? (
            <CalendarLink url={url} />
          ) : (
            <EmptyState
              icon="calendar"
              title={t('calendar.offTitle')}
              message={t('calendar.offMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
