import { isActive, type Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { useTranslation } from '@/i18n';
import { ListReview } from '../components/ListReview';
import { PasteForm } from '../components/PasteForm';
import type { PastedList } from '../pastedList';

function PasteSteps({ session }: { session: Session }): ReactNode {
  const { t, describeError } = useTranslation();
  const [{ text, list }, setPaste] = useState<{ text?: string; list?: PastedList }>({});

  if (!isActive(session)) {
    const code = session.state === 'cancelled' ? 'session_cancelled' : 'session_finished';
    return (
      <Screen title={t('rosters.paste.title')} parentHref={`/sessions/${session.id}`}>
        <EmptyState
          icon="clipboard"
          title={t('rosters.paste.closed')}
          message={describeError({ code })}
        />
      </Screen>
    );
  }
  return list ? (
    <ListReview session={session} initialList={list} onEditText={() => setPaste({ text })} />
  ) : (
    <PasteForm session={session} initialText={text} onRead={setPaste} />
  );
}

export function PasteListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader isAdminOnly title={t('rosters.paste.title')}>
      {(session) => <PasteSteps session={session} />}
    </SessionLoader>
  );
}
