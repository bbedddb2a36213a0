import { readdirSync } from 'node:fs';
import type { SeededData } from '../../dev/seed/seedDatabase';

/** Only ever shown for a moment, inside the identity provider's pop-up. */
const TRANSIENT_ROUTES = ['/auth/callback'];

/** Every route under app/, such as `/groups/[id]/ledger`. */
export function listRoutes() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
    .map((file) => `/${file.replace(/\(.+?\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`)
    .filter((route) => !TRANSIENT_ROUTES.includes(route))
    .sort();
}

function selectId(route: string, { groupId, requestId, seriesId, sessionIds }: SeededData) {
  if (route.startsWith('/groups')) return groupId;
  if (route.startsWith('/requests')) return requestId;
  if (route.startsWith('/series')) return seriesId;
  if (/split|audit|roll-call/.test(route)) return sessionIds.finished;
  return route.endsWith('/invite') ? sessionIds.friendGame : sessionIds.imminent;
}

function selectUser(route: string, { people }: SeededData) {
  if (/^\/(club|join)/.test(route)) return people.hessa;
  return /^\/(profile|inbox)|\/invite$/.test(route) ? people.omar : people.lina;
}

/** The seeded person and the path with which `route` has something to show. */
export function getScreenVisit(route: string, seed: SeededData) {
  const path = route
    .replace('[id]', selectId(route, seed))
    .replace('[clubId]', seed.clubId)
    .replace('[code]', seed.inviteCode);
  return {
    user: selectUser(route, seed),
    path: route.endsWith('/new') ? `${path}?groupId=${seed.groupId}` : path,
  };
}
