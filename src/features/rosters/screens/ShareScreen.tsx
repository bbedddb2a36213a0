import type { Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { SegmentedTabs, SwitchField } from '@/components/inputs';
import { Button, Card, EmptyState, QueryView, Row, Screen, Text } from '@/components/ui';
import { useInviteUrl } from '@/features/invites/hooks/useInviteUrl';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useShare } from '@/hooks/useShare';
import { useTranslation } from '@/i18n';
import { useShareMessages, type ShareMessage } from '../hooks/useShareMessages';

function SharePreview({
  session,
  sessionUrl,
}: {
  session: Session;
  sessionUrl: string;
}): ReactNode {
  const { t } = useTranslation();
  const { shareText, copyText } = useShare();
  const [selectedKind, setSelectedKind] = useState<ShareMessage['kind']>();
  const [includesInvite, setIncludesInvite] = useState(false);
  const inviteUrl = useInviteUrl(session);
  const messages = useShareMessages(session, {
    sessionUrl,
    inviteUrl: includesInvite ? inviteUrl : undefined,
  });
  const { kind, text } = messages.find((message) => message.kind === selectedKind) ?? messages[0];

  return (
    <Screen
      title={t('sharing.title')}
      parentHref={`/sessions/${session.id}`}
      footer={
        <Row>
          <Button
            variant="outlined"
            icon="copy"
            label={t('sharing.copy')}
            onPress={() => copyText(text)}
          />
          <Button grow icon="share-2" label={t('sharing.share')} onPress={() => shareText(text)} />
        </Row>
      }
    >
      {messages.length > 1 && (
        <SegmentedTabs
          label={t('sharing.kind')}
          options={messages.map((message) => ({
            value: message.kind,
            label: t(`sharing.kinds.${message.kind}`),
          }))}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      <Card>
        <Text selectable>{text}</Text>
      </Card>
      <Text variant="caption" color="quiet">
        {t(`sharing.hints.${kind}`)}
      </Text>
      {inviteUrl && (
        <SwitchField
          label={t('sharing.addInvite')}
          hint={t('sharing.addInviteHint')}
          value={includesInvite}
          onChange={setIncludesInvite}
        />
      )}
    </Screen>
  );
}

function SessionShare({ session }: { session: Session }): ReactNode {
  const { t, describeError } = useTranslation();
  const link = useApiQuery('getSessionLink', { params: { id: session.id } });
  if (link.data && session.state !== 'cancelled')
    return <SharePreview session={session} sessionUrl={link.data.url} />;

  return (
    <Screen title={t('sharing.title')} parentHref={`/sessions/${session.id}`}>
      <QueryView query={link}>
        {() => (
          <EmptyState
            icon="share-2"
            title={t('sharing.nothing')}
            message={describeError({ code: 'session_cancelled' })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader title={t('sharing.title')} skeleton="rows">
      {(session) => <SessionShare session={session} />}
    </SessionLoader>
  );
}
