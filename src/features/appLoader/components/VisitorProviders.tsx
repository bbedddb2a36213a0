import { useLayoutEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DirectionRoot } from '@/components/ui';
import { TRANSLATORS, TranslatorContext } from '@/i18n';
import { getDeviceLocale } from '@/store/locale';
import { usePalette } from '@/theme';
import { applySystemAppearance } from '@/theme/applySystemAppearance';

/** Applies the default look and the device's language, as the app does when nothing is stored. */
export function VisitorProviders({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const locale = getDeviceLocale();
  useLayoutEffect(() => applySystemAppearance({ palette, locale }), [palette, locale]);
  return (
    <SafeAreaProvider>
      <TranslatorContext value={TRANSLATORS[locale]}>
        <DirectionRoot>{children}</DirectionRoot>
      </TranslatorContext>
    </SafeAreaProvider>
  );
}
