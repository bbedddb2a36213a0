import { parseInviteCode } from '@arba/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/inputs';
import { Button, Screen } from '@/components/ui';
import { useServices } from '@/core/services';
import { useTranslation } from '@/i18n';

export function EnterInviteScreen(): ReactNode {
  const { t, describeError } = useTranslation();
  const router = useRouter();
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function openInvite(inviteText: string): void {
    const code = parseInviteCode(inviteText);
    setError(code.ok ? undefined : describeError({ code: code.error }));
    if (code.ok) router.push(`/join/${code.value}`);
  }

  async function pasteInvite(): Promise<void> {
    const pastedText = await clipboard.readText();
    if (pastedText === '') return setError(t('invites.enter.clipboardEmpty'));
    setText(pastedText);
    openInvite(pastedText);
  }

  return (
    <Screen
      title={t('invites.enter.title')}
      parentHref="/"
      footer={<Button label={t('invites.enter.submit')} onPress={() => openInvite(text)} />}
    >
      <TextField
        label={t('invites.enter.field')}
        hint={t('invites.enter.hint')}
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={() => openInvite(text)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button
        variant="outlined"
        icon="clipboard"
        label={t('invites.enter.paste')}
        onPress={pasteInvite}
      />
    </Screen>
  );
}
