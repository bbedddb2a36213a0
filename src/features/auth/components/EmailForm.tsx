import { endpoints } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, SubmitButton, TextField } from '@/components/inputs';
import { Column } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t, locale } = useTranslation();
  const requestCode = useApiCommand('requestEmailCode', { refreshesInBackground: true });
  const form = useApiForm({
    schema: endpoints.requestEmailCode.body.pick({ email: true }),
    defaultValues: { email: initialEmail },
    send: ({ email }) => requestCode.send({ body: { email, locale } }),
    onSuccess: (_, { email }) => onCodeSent(email),
  });
  return (
    <Column gap="md">
      <FormField form={form} name="email">
        {(field) => (
          <TextField
            {...field}
            label={t('auth.email')}
            hint={t('auth.emailHint')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={t('auth.sendCode')} />
    </Column>
  );
}
