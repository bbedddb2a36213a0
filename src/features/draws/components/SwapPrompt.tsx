import type { Person } from '@arba/domain';
import type { ReactNode } from 'react';
import { Avatar, Button, Row, Text } from '@/components/ui';
import { useScreenReaderAlert } from '@/hooks/useScreenReaderAlert';
import { formatPersonName, useTranslation } from '@/i18n';

/** Asks for the second player of a swap. It sits in the footer, to stay visible while scrolling. */
export function SwapPrompt({
  person,
  onCancel,
}: {
  person: Person;
  onCancel: () => void;
}): ReactNode {
  const translator = useTranslation();
  const prompt = translator.t('draws.swap.prompt', { name: formatPersonName(translator, person) });
  useScreenReaderAlert(prompt);
  return (
    <Row>
      <Avatar person={person} />
      <Text grow role="status">
        {prompt}
      </Text>
      <Button isCompact variant="plain" label={translator.t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}
