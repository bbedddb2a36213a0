import type { HttpRoute } from '../api/definitions';

/** Apart from its endpoint, because a browser sends this request before it has loaded any schema. */
export const previewInviteRoute = { method: 'GET', path: '/invites/:code' } satisfies HttpRoute;
