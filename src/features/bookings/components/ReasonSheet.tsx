import { endpoints, type CourtRequest } from '@arba/domain';
import type { ReactNode } from 'react';
import { ChipGroup, FormField, SubmitButton, TextField } from '@/components/inputs';
import { Sheet, Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';

const COMMON_REASONS = ['full', 'maintenance', 'event', 'weather'] as const;

interface ReasonSheetProps {
  request: CourtRequest;
  action: 'declineRequest' | 'cancelBooking';
  onClose: () => void;
}

export function ReasonSheet({ request, action, onClose }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const command = useApiCommand(action);
  const form = useApiForm({
    schema: endpoints[action].body.required(),
    defaultValues: { reason: '' },
    send: (body) => command.send({ params: { id: request.id }, body }),
    onSuccess: onClose,
  });
  const closeSheet = useGuardedClose(form, onClose);
  const options = COMMON_REASONS.map((key) => t(`requestInbox.reasons.${key}`)).map((label) => ({
    value: label,
    label,
  }));
  return (
    <Sheet title={t(`requestInbox.actions.${action}.title`)} onClose={closeSheet}>
      <Text color="quiet">
        {t(`requestInbox.actions.${action}.message`, {
          name: request.partyName,
          startAt: request.start,
        })}
      </Text>
      <FormField form={form} name="reason">
        {(field) => (
          <>
            <ChipGroup {...field} label={t('requestInbox.commonReasons')} options={options} />
            <TextField {...field} label={t('requestInbox.reason')} />
          </>
        )}
      </FormField>
      <SubmitButton
        form={form}
        variant="danger"
        label={t(`requestInbox.actions.${action}.confirm`)}
      />
    </Sheet>
  );
}
