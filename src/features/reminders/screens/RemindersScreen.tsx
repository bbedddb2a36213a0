import type { ReactNode } from 'react';
import { QueryView, Screen, getUsableData, type ScreenFrameProps } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { RemindersEditor } from '../components/RemindersEditor';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('getReminders', {});
  const schedule = getUsableData(query);
  const frame: ScreenFrameProps = { title: t('reminders.title'), parentHref: '/profile' };

  if (schedule) return <RemindersEditor frame={frame} schedule={schedule} />;
  return (
    <Screen {...frame}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
