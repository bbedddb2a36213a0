import {
  MAX_LEVEL,
  MIN_LEVEL,
  nameOnlyPlayerSchema,
  type NameOnlyPlayerDetails,
  type Person,
  type Result,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, StepperField, SubmitButton, TextField } from '@/components/inputs';
import type { ApiFailure } from '@/core/api';
import { useApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';

interface NameOnlyPlayerFormProps {
  defaultValues: NameOnlyPlayerDetails;
  submitLabel: string;
  send: (details: NameOnlyPlayerDetails) => Promise<Result<Person, ApiFailure>>;
  onSuccess: (player: Person) => void;
}

export function NameOnlyPlayerForm({
  submitLabel,
  ...options
}: NameOnlyPlayerFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({ schema: nameOnlyPlayerSchema, ...options });
  return (
    <>
      <FormField form={form} name="displayName">
        {(field) => (
          <TextField
            {...field}
            label={t('nameOnlyPlayers.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FormField form={form} name="level">
        {(field) => (
          <StepperField
            {...field}
            label={t('nameOnlyPlayers.level')}
            hint={t('nameOnlyPlayers.levelHint')}
            min={MIN_LEVEL}
            max={MAX_LEVEL}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
