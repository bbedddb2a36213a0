import { formatGstDayAndTime, type Series, type SeriesOccurrence } from '@arba/domain';
import { useRouter, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Card, IconButton, ListItem, Sheet } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation, type Translator } from '@/i18n';

interface OccurrenceProps {
  series: Series;
  occurrence: SeriesOccurrence;
}

function formatStatus({ t }: Translator, { isSkipped, opensAt }: SeriesOccurrence): string {
  if (isSkipped) return t('series.occurrence.skipped');
  return opensAt ? t('sessions.signupOpens', { opensAt }) : t('series.occurrence.open');
}

function RestoreButton({ series, occurrence }: OccurrenceProps): ReactNode {
  const { t } = useTranslation();
  const restore = useApiCommand('restoreSeriesOccurrence');
  return (
    <Button
      isCompact
      variant="outlined"
      label={t('series.occurrence.restore')}
      accessibilityLabel={t('series.occurrence.restoreNamed', { startAt: occurrence.start })}
      isBusy={restore.isPending}
      onPress={() => restore.sendWithToast({ params: { id: series.id, date: occurrence.date } })}
    />
  );
}

function OccurrenceMenu({ series, occurrence }: OccurrenceProps): ReactNode {
  const { t, locale } = useTranslation();
  const router = useRouter();
  const confirm = useConfirm();
  const skip = useApiCommand('skipSeriesOccurrence');
  const [isOpen, setIsOpen] = useState(false);
  const { date, sessionId, start: startAt } = occurrence;

  function openScreen(href: Href): void {
    setIsOpen(false);
    router.push(href);
  }

  async function skipOccurrence(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('series.occurrence.skipTitle', { startAt }),
      message: t('series.occurrence.skipMessage'),
      confirmLabel: t('series.occurrence.skipConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await skip.sendWithToast({ params: { id: series.id, date } });
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('series.occurrence.menu', { startAt })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={formatGstDayAndTime(startAt, locale)} onClose={() => setIsOpen(false)}>
          <Card gap="none">
            <ListItem
              icon="edit-2"
              title={t('series.occurrence.editOne')}
              onPress={() => openScreen(`/sessions/${sessionId}/edit`)}
            />
            <ListItem
              icon="repeat"
              title={t('series.occurrence.editFollowing')}
              onPress={() => openScreen(`/series/${series.id}/edit?from=${date}`)}
            />
          </Card>
          <Button
            variant="danger"
            label={t('series.occurrence.skip')}
            isBusy={skip.isPending}
            onPress={skipOccurrence}
          />
        </Sheet>
      )}
    </>
  );
}

export function OccurrenceItem({ series, occurrence }: OccurrenceProps): ReactNode {
  const translator = useTranslation();
  const router = useRouter();
  const { isSkipped, opensAt, sessionId, start } = occurrence;
  const Action = isSkipped ? RestoreButton : OccurrenceMenu;
  const openingIcon = opensAt ? 'clock' : 'check-circle';

  return (
    <ListItem
      icon={isSkipped ? 'slash' : openingIcon}
      title={formatGstDayAndTime(start, translator.locale)}
      subtitle={formatStatus(translator, occurrence)}
      isDestructive={isSkipped}
      onPress={isSkipped ? undefined : () => router.push(`/sessions/${sessionId}`)}
      action={
        series.role === 'admin' &&
        !series.isEnded && <Action series={series} occurrence={occurrence} />
      }
    />
  );
}
