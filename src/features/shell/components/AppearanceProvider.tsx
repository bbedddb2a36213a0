import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DirectionRoot } from '@/components/ui';
import { TRANSLATORS, TranslatorContext } from '@/i18n';
import { selectLocale } from '@/store/locale';
import { useStores } from '@/store/useStores';
import { PALETTES, PaletteContext } from '@/theme';

/** Applies the chosen look and language to everything inside it. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferences } = useStores();
  const palette = useStore(preferences, (state) => PALETTES[state.look]);
  const locale = useStore(preferences, selectLocale);
  return (
    <PaletteContext value={palette}>
      <TranslatorContext value={TRANSLATORS[locale]}>
        <StatusBar style={palette.isDark ? 'light' : 'dark'} />
        <DirectionRoot>{children}</DirectionRoot>
      </TranslatorContext>
    </PaletteContext>
  );
}
