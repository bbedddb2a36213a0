import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';

/** Switches to the other language, which it names in that language. */
export function LanguageButton(): ReactNode {
  const { t, locale } = useTranslation();
  const { preferences } = useStores();
  const otherLocale = locale === 'en' ? 'ar' : 'en';
  return (
    <Button
      isCompact
      variant="plain"
      icon="globe"
      label={t(`appearance.languages.${otherLocale}`)}
      onPress={() => preferences.setState({ locale: otherLocale })}
    />
  );
}
