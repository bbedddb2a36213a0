import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Screen } from '@/components/ui';
import { GroupLoader } from '@/features/groups/components/GroupLoader';
import { useTranslation } from '@/i18n';
import { RulesSummary } from '../components/RulesSummary';
import { WorkedExample } from '../components/WorkedExample';

export function RulesScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <GroupLoader title={t('rules.title')}>
      {({ id, name, role, rules }) => (
        <Screen
          title={t('rules.title')}
          subtitle={name}
          parentHref={`/groups/${id}`}
          footer={
            role === 'admin' && (
              <Button
                icon="edit-2"
                label={t('rules.editor.title')}
                onPress={() => router.push(`/groups/${id}/rules/edit`)}
              />
            )
          }
        >
          <RulesSummary rules={rules} />
          <WorkedExample rules={rules} />
        </Screen>
      )}
    </GroupLoader>
  );
}
