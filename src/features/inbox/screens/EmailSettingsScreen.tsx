import { EMAIL_CATEGORIES, type EmailCategory } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { SwitchField } from '@/components/inputs';
import { Card, QueryView, Screen, Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';

interface CategorySwitchProps {
  category: EmailCategory;
  isEnabled: boolean;
}

/** Moves at once, and moves back if the server does not store the change. */
function CategorySwitch({ category, isEnabled }: CategorySwitchProps): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useApiCommand('updateEmailSettings');
  const [requestedValue, setRequestedValue] = useState(isEnabled);

  function saveValue(value: boolean): void {
    if (updateSettings.isPending) return;
    setRequestedValue(value);
    void updateSettings.sendWithToast({ body: { [category]: value } });
  }

  return (
    <SwitchField
      label={t(`inbox.categories.${category}.label`)}
      hint={t(`inbox.categories.${category}.hint`)}
      value={updateSettings.isPending ? requestedValue : isEnabled}
      onChange={saveValue}
    />
  );
}

export function EmailSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('getEmailSettings', {});
  return (
    <Screen title={t('inbox.settings.title')} parentHref="/inbox">
      <Text color="quiet">{t('inbox.settings.intro')}</Text>
      <QueryView query={query}>
        {(settings) => (
          <Card gap="md">
            {EMAIL_CATEGORIES.map((category) => (
              <CategorySwitch key={category} category={category} isEnabled={settings[category]} />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
