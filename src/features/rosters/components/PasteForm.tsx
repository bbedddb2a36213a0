import {
  getListSnapshot,
  listRosterPlayers,
  listSkippedText,
  rosterTextSchema,
  type Session,
} from '@arba/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { z } from 'zod';
import { FormField, SubmitButton, TextField } from '@/components/inputs';
import { Button, Screen, Text } from '@/components/ui';
import { useServices } from '@/core/services';
import { formatSessionSubtitle } from '@/features/sessions/sessionText';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import { useNameMatching } from '../hooks/useNameMatching';
import type { PastedList } from '../pastedList';

const pasteFormSchema = z.object({ text: rosterTextSchema });

/** One word on the clipboard could be anything, even a password, so it is never read unasked. */
function isSignupList(text: string): boolean {
  return listRosterPlayers(rosterTextSchema.safeParse(text).data ?? []).length > 1;
}

interface PasteFormProps {
  session: Session;
  /** Without it, a list on the clipboard is read at once. */
  initialText?: string;
  onRead: (paste: { text: string; list: PastedList }) => void;
}

export function PasteForm({ session, initialText, onRead }: PasteFormProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { clipboard } = useServices();
  const matchNames = useNameMatching(session);

  const form = useApiForm({
    schema: pasteFormSchema,
    defaultValues: { text: initialText ?? '' },
    send: ({ text: lines }) => matchNames([], listRosterPlayers(lines)),
    onSuccess(rows, { text: lines }): void {
      const skipped = listSkippedText(lines).map((text, index) => ({ key: String(index), text }));
      // Text without a single name is the wrong message, not a list that everyone has left.
      const keptIds = rows.length === 0 ? session.signups.map(({ userId }) => userId) : [];
      const list = { rows, skipped, keptIds, reviewedList: getListSnapshot(session) };
      onRead({ text: form.getValues('text'), list });
    },
  });
  useDiscardGuard(form);

  function submitText(text: string): void {
    form.setValue('text', text);
    form.submit();
  }

  async function pasteFromClipboard(): Promise<void> {
    const text = await clipboard.readText();
    if (text) submitText(text);
    else form.setError('text', { message: t('rosters.paste.emptyClipboard') });
  }

  const submitIfList = useEffectEvent((text: string) => {
    if (form.getValues('text') === '' && isSignupList(text)) submitText(text);
  });
  useEffect(() => {
    if (initialText === undefined) void clipboard.readText().then((text) => submitIfList(text));
  }, [clipboard, initialText]);

  return (
    <Screen
      title={t('rosters.paste.title')}
      subtitle={formatSessionSubtitle(translator, session)}
      parentHref={`/sessions/${session.id}`}
      footer={<SubmitButton form={form} label={t('rosters.paste.submit')} />}
    >
      <Text color="quiet">{t('rosters.paste.intro')}</Text>
      <Button
        variant="outlined"
        icon="clipboard"
        label={t('rosters.paste.fromClipboard')}
        onPress={pasteFromClipboard}
      />
      <FormField form={form} name="text">
        {(field) => (
          <TextField
            {...field}
            multiline
            numberOfLines={12}
            autoCorrect={false}
            label={t('rosters.paste.label')}
            placeholder={t('rosters.paste.example')}
          />
        )}
      </FormField>
    </Screen>
  );
}
