import type { Translator } from '@/i18n';

/** For example "450 m", "1.2 km" or "23 km". */
export function formatDistance({ t }: Translator, distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1_000) return t('travel.metres', { distance: roundedM });
  const distanceKm = Number((distanceM / 1_000).toFixed(roundedM < 10_000 ? 1 : 0));
  return t('travel.kilometres', { distance: distanceKm });
}
