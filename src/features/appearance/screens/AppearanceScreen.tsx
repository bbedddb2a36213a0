import { accountSchema, type Locale } from '@arba/domain';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ChipField, type Option } from '@/components/inputs';
import { Row, Screen, Section } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';
import { PALETTES, PaletteContext } from '@/theme';
import { LookPreview } from '../components/LookPreview';

const LOOKS = [...accountSchema.shape.look.values];

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const { look: selectedLook, locale } = useStore(preferences);
  const languageOptions: Option<Locale | null>[] = [
    { value: null, label: t('appearance.deviceLanguage') },
    { value: 'en', label: t('appearance.languages.en') },
    { value: 'ar', label: t('appearance.languages.ar') },
  ];
  return (
    <Screen title={t('appearance.title')} parentHref="/profile">
      <Section title={t('appearance.look')}>
        <Row wrap align="stretch" role="radiogroup" aria-label={t('appearance.look')}>
          {LOOKS.map((look) => (
            <PaletteContext key={look} value={PALETTES[look]}>
              <LookPreview
                isSelected={look === selectedLook}
                onPress={() => preferences.setState({ look })}
              />
            </PaletteContext>
          ))}
        </Row>
      </Section>
      <ChipField
        label={t('appearance.language')}
        hint={t('appearance.timeNote')}
        options={languageOptions}
        value={locale}
        onChange={(value) => preferences.setState({ locale: value })}
      />
    </Screen>
  );
}
