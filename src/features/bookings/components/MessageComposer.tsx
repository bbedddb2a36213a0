import { LIMITS, normalizeText } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError, TextBox } from '@/components/inputs';
import { Column, IconButton, Row } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

export function MessageComposer({ onSend }: { onSend: (text: string) => void }): ReactNode {
  const { t, describeError } = useTranslation();
  const [draft, setDraft] = useState('');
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
