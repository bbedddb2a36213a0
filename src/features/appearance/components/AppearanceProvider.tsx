import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DirectionRoot } from '@/components/ui';
import { TRANSLATORS, TranslatorContext } from '@/i18n';
import { selectLocale } from '@/store/locale';
import { useStores } from '@/store/useStores';
import { PALETTES, PaletteContext, type Palette } from '@/theme';
import { applySystemAppearance } from '@/theme/applySystemAppearance';
import { useAccountAppearance } from '../hooks/useAccountAppearance';

function toNavigationTheme({ isDark, page }: Palette): typeof DefaultTheme {
  const theme = isDark ? DarkTheme : DefaultTheme;
  return { ...theme, colors: { ...theme.colors, background: page } };
}

/** Applies the chosen look and language to everything inside it, and to the system's own views. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferences } = useStores();
  const palette = useStore(preferences, (state) => PALETTES[state.look]);
  const locale = useStore(preferences, selectLocale);
  const translator = TRANSLATORS[locale];
  const navigationTheme = useMemo(() => toNavigationTheme(palette), [palette]);

  useAccountAppearance();
  useLayoutEffect(() => applySystemAppearance({ palette, locale }), [palette, locale]);

  return (
    <PaletteContext value={palette}>
      <TranslatorContext value={translator}>
        <ThemeProvider value={navigationTheme}>
          <LocaleProvider direction={translator.isRtl ? 'rtl' : 'ltr'}>
            <StatusBar style={palette.isDark ? 'light' : 'dark'} />
            <DirectionRoot>{children}</DirectionRoot>
          </LocaleProvider>
        </ThemeProvider>
      </TranslatorContext>
    </PaletteContext>
  );
}
