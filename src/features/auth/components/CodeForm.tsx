import { endpoints, parseSignInCode } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, SubmitButton, TextField } from '@/components/inputs';
import { Button, Column, Row, Text } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';
import { storeCredentials } from '@/store/account';
import { useStores } from '@/store/useStores';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const { t, locale } = useTranslation();
  const stores = useStores();
  const requestCode = useApiCommand('requestEmailCode', { refreshesInBackground: true });
  const verifyCode = useApiCommand('verifyEmailCode', { refreshesInBackground: true });
  const form = useApiForm({
    schema: endpoints.verifyEmailCode.body.pick({ code: true }),
    defaultValues: { code: '' },
    send: ({ code }) => verifyCode.send({ body: { email, code } }),
    onSuccess: (credentials) => storeCredentials(stores, credentials),
  });
  useAndroidBack(onChangeEmail);

  async function resendCode(): Promise<void> {
    const result = await requestCode.sendWithToast(
      { body: { email, locale } },
      t('auth.codeResent'),
    );
    if (result.ok) form.reset();
  }

  return (
    <Column gap="md">
      <Text align="center">{t('auth.codeSent', { email })}</Text>
      <FormField form={form} name="code">
        {(field) => (
          <TextField
            {...field}
            label={t('auth.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            selectTextOnFocus
            onChange={(text) => {
              field.onChange(text);
              if (parseSignInCode(text).ok) form.submit();
            }}
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={t('auth.signIn')} />
      <Row wrap justify="center" gap="none">
        <Button
          isCompact
          variant="plain"
          label={t('auth.resendCode')}
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
        <Button isCompact variant="plain" label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </Column>
  );
}
