import { getClubPoint, type MapPoint } from '../travel/mapPoint';
import { parseMapPoint } from '../travel/parseMapPoint';
import type { ClubGuide, ClubGuideContent } from './schemas';

/** What a group has for a club until an admin publishes a guide. */
export const EMPTY_GUIDE: ClubGuideContent = { entrancePin: '', notes: '', courtMapUrl: null };

export function isGuideEmpty({ entrancePin, notes, courtMapUrl }: ClubGuideContent): boolean {
  return entrancePin === '' && notes === '' && courtMapUrl === null;
}

/** Where directions lead: the entrance pin if it is a map point, and otherwise the club. */
export function getDirectionsPoint(club: ClubGuide['club'], entrancePin = ''): MapPoint | null {
  const entrance = parseMapPoint(entrancePin);
  return entrance.ok ? entrance.value : getClubPoint(club);
}
