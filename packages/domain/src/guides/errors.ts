import type { ErrorMap } from '../api/definitions';

export const guideErrors = {
  guide_empty: { status: 400, message: 'The guide has no entrancePin, notes or court map.' },
} satisfies ErrorMap;
