import { LIMITS, normalizeText } from '@arba/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError, TextBox } from '@/components/inputs';
import { Column, IconButton, Row } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { useMessageDraft } from '../hooks/useMessageDraft';

interface MessageComposerProps {
  requestId: string;
  onSend: (text: string) => void;
}

export function MessageComposer({ requestId, onSend }: MessageComposerProps): ReactNode {
  const { t, describeError } = useTranslation();
  const [draft, setDraft] = useMessageDraft(requestId);
  const text = normalizeText(draft);
  const isTooLong = text.length > LIMITS.textLength;
  const canSend = text !== '' && !isTooLong;

  function sendDraft(): void {
    if (!canSend) return;
    onSend(text);
    setDraft('');
  }

  return (
    <Column gap="xs" style={styles.composer}>
      {isTooLong && (
        <FieldError
          message={describeError({ code: 'too_long', params: { limit: LIMITS.textLength } })}
        />
      )}
      <Row>
        <Column grow>
          <TextBox
            label={t('bookingChat.message')}
            placeholder={t('bookingChat.message')}
            value={draft}
            onChange={setDraft}
            enterKeyHint="send"
            submitBehavior="submit"
            // react-native-web reads this instead of submitBehavior.
            blurOnSubmit={false}
            onSubmitEditing={sendDraft}
          />
        </Column>
        <IconButton
          icon="send"
          color="accent"
          label={t('bookingChat.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ composer: { paddingBottom: SPACING.sm } });
