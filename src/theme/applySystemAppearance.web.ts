import type { Locale } from '@arba/domain';
import type { Palette } from './palettes';

export function applySystemAppearance({
  palette,
  locale,
}: {
  palette: Palette;
  locale: Locale;
}): void {
  const root = document.documentElement;
  root.lang = locale;
  root.dir = locale === 'ar' ? 'rtl' : 'ltr';
  root.style.colorScheme = palette.isDark ? 'dark' : 'light';
  root.style.backgroundColor = palette.page;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', palette.glow);
  try {
    // Read by public/restore-look.js at the next launch.
    localStorage.setItem('arba.pageColor', palette.page);
  } catch (error) {
    console.warn('Storing the page color failed; storage is blocked or full.', error);
  }
}
