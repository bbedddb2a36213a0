import type { EntityManager } from 'typeorm';
import { ApiError } from './http/api-error';

type RouteParams = Record<'id' | 'code' | 'userId' | 'playerId', string>;

/** Finds the caller's role on the resource that the route's `params` name; null if they have none. */
export type RoleResolver<Role extends string = string> = (
  db: EntityManager,
  userId: string,
  params: RouteParams,
) => Promise<Role | null>;

interface RoleRule {
  resolveRole: RoleResolver;
  allowedRoles: readonly string[];
}

/** Every route declares one. A handler without a rule is refused. */
export type AccessRule = 'public' | 'signedIn' | RoleRule;

/** Returns a function that builds the rule for a list of roles, such as `allowGroup('admin')`. */
export function defineAccess<Role extends string>(
  resolveRole: RoleResolver<Role>,
): (...allowedRoles: Role[]) => RoleRule {
  return (...allowedRoles) => ({ resolveRole, allowedRoles });
}

/** Extends `rule` for a path with a second id: 404 unless that id belongs to the first. */
export function requireChild(
  { resolveRole, allowedRoles }: RoleRule,
  hasChild: (db: EntityManager, params: RouteParams) => Promise<boolean>,
): RoleRule {
  return {
    allowedRoles,
    async resolveRole(db, userId, params) {
      const role = await resolveRole(db, userId, params);
      const isAllowed = role !== null && allowedRoles.includes(role);
      return isAllowed && !(await hasChild(db, params)) ? null : role;
    },
  };
}

/** No role answers 404, which hides the resource; a role outside `allowedRoles` answers 403. */
export function requireRole<Role extends string>(
  role: Role | null,
  allowedRoles: readonly Role[],
): Role {
  if (role === null) throw new ApiError('not_found');
  if (!allowedRoles.includes(role)) throw new ApiError('forbidden');
  return role;
}
