import type { Rules } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { describeRules } from '../describeRules';

/** The rules in plain words. */
export function RulesSummary({ rules }: { rules: Rules }): ReactNode {
  const topics = describeRules(useTranslation(), rules);
  return (
    <Card gap="md">
      {topics.map(({ icon, title, sentences }) => (
        <Row key={title} gap="md" align="flex-start">
          <Icon name={icon} color="accent" />
          <Column grow gap="none">
            <Text variant="strong">{title}</Text>
            {sentences.map((sentence) => (
              <Text key={sentence} color="quiet">
                {sentence}
              </Text>
            ))}
          </Column>
        </Row>
      ))}
    </Card>
  );
}
