import type { BookingMessage, CourtRequest } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column, QueryView, ShowMoreButton } from '@/components/ui';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { useMarkChatRead } from '../hooks/useMarkChatRead';
import { useOutgoingMessages } from '../hooks/useOutgoingMessages';
import { ChatMessage, UnconfirmedMessage } from './ChatMessage';
import { MessageComposer } from './MessageComposer';
import { SystemMessage } from './SystemMessage';

export function BookingChat({ request }: { request: CourtRequest }): ReactNode {
  const { t } = useTranslation();
  const messages = usePagedQuery('listBookingMessages', { params: { id: request.id } });
  const outgoing = useOutgoingMessages(request.id, messages.data);
  const [selected, setSelected] = useState<BookingMessage | null>(null);
  useMarkChatRead(request, messages.data?.[0]?.id);

  return (
    <QueryView query={messages}>
      {(items) => (
        <>
          <FlatList
            inverted
            role="log"
            aria-label={t('bookingChat.title')}
            tabIndex={0}
            data={items}
            keyExtractor={(message) => message.id}
            renderItem={({ item }) =>
              item.event ? (
                <SystemMessage event={item.event} reason={item.text} />
              ) : (
                <ChatMessage message={item} onReport={() => setSelected(item)} />
              )
            }
            ListHeaderComponent={
              <Column>
                {outgoing.messages.map((message) => (
                  <UnconfirmedMessage
                    key={message.clientId}
                    message={message}
                    outgoing={outgoing}
                  />
                ))}
              </Column>
            }
            ListFooterComponent={<ShowMoreButton query={messages} />}
            onEndReached={messages.loadNextPage}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.messages}
          />
          <MessageComposer requestId={request.id} onSend={outgoing.sendMessage} />
          {selected?.senderId && (
            <ReportSheet
              person={{ id: selected.senderId, displayName: selected.senderName }}
              messageId={selected.id}
              onClose={() => setSelected(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ messages: { gap: SPACING.sm } });
