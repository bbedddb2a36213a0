import type { Account } from '@arba/domain';
import type { ViewportSize } from '@playwright/test';
import type { SeededData } from '../seed/seedDatabase';
import type { SeedUser } from '../seed/seedServer';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1024, height: 768 };

export interface Screenshot {
  name: string;
  user: SeedUser;
  path: string;
  /** Text that the screen shows only once its data has loaded. */
  readyText: string;
  viewport: ViewportSize;
  look: Account['look'];
  locale?: Account['locale'];
}

export function listScreenshots({ people, sessionIds }: SeededData): Screenshot[] {
  const player = { user: people.omar, viewport: PHONE };
  return [
    { ...player, name: 'home', path: '/', readyText: 'Creekside Courts', look: 1 },
    {
      ...player,
      name: 'draw',
      path: `/sessions/${sessionIds.imminent}/draw`,
      readyText: 'Level sum',
      look: 4,
    },
    {
      ...player,
      name: 'split',
      path: `/sessions/${sessionIds.finished}/split`,
      readyText: 'How it was worked out',
      look: 3,
    },
    {
      ...player,
      name: 'session-arabic',
      path: `/sessions/${sessionIds.full}`,
      readyText: 'Mei Tan',
      look: 5,
      locale: 'ar',
    },
    {
      name: 'desk',
      user: people.hessa,
      viewport: TABLET,
      path: '/club/desk',
      readyText: 'Sara Novak',
      look: 2,
    },
  ];
}
