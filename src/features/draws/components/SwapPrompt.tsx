import type { Person } from '@arba/domain';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Avatar, Button, Row, Text } from '@/components/ui';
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
  useEffect(() => AccessibilityInfo.announceForAccessibility(prompt), [prompt]);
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
