import { notices as noticeDefinitions, toGstDate, type Notice } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState, IconButton, ListScreen, Section } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { formatRelativeDay, useTranslation } from '@/i18n';
import { NoticeRow } from '../components/NoticeRow';
import { useUnreadNotices } from '../hooks/useUnreadNotices';

/** Marks from `newestNotice` backwards, so that a notice that is still on its way stays unread. */
function MarkAllReadButton({ newestNotice }: { newestNotice: Notice }): ReactNode {
  const { t } = useTranslation();
  const markRead = useApiCommand('markNoticeRead');
  if (!useUnreadNotices().data?.length) return null;
  const input = { params: { id: newestNotice.id }, body: { includesOlder: true } };
  return (
    <IconButton
      icon="check"
      label={t('inbox.markAllRead')}
      disabled={markRead.isPending}
      onPress={() => markRead.sendWithToast(input, t('inbox.allRead'))}
    />
  );
}

export function InboxScreen(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const router = useRouter();
  const now = useNow();
  const query = usePagedQuery('listNotices', {});
  // A newer server may send a kind that this version of the app has no translation for.
  const notices = query.data?.filter((notice) => notice.kind in noticeDefinitions);

  function renderNotice(notice: Notice, index: number): ReactElement {
    const previous = notices?.[index - 1];
    const row = <NoticeRow notice={notice} />;
    if (previous && toGstDate(previous.createdAt) === toGstDate(notice.createdAt)) return row;
    return <Section title={formatRelativeDay(translator, notice.createdAt, now)}>{row}</Section>;
  }

  return (
    <ListScreen
      title={t('common.tabs.inbox')}
      actions={
        <>
          {notices?.[0] && <MarkAllReadButton newestNotice={notices[0]} />}
          <IconButton
            icon="settings"
            label={t('inbox.settings.title')}
            onPress={() => router.push('/settings/notices')}
          />
        </>
      }
      query={{ ...query, data: notices }}
      getKey={(notice) => notice.id}
      renderItem={renderNotice}
      emptyState={
        <EmptyState icon="bell" title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />
      }
    />
  );
}
