import type { Locale } from '@arba/domain';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Palette } from './palettes';

/** Applies the look to what the system draws: pickers, the keyboard and the window's background. */
export function applySystemAppearance({ palette }: { palette: Palette; locale: Locale }): void {
  Appearance.setColorScheme(palette.isDark ? 'dark' : 'light');
  void setBackgroundColorAsync(palette.page);
}
