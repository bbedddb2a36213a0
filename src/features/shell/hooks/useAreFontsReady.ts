import { useFonts } from 'expo-font';
import { ICON_FONT } from '@/components/ui';
import { FONT_ASSETS } from '@/theme';

/** Loads the fonts. A failure counts as ready, because the system's font then takes their place. */
export function useAreFontsReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT });
  return areFontsLoaded || fontError !== null;
}
