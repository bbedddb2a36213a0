import { createHmac } from 'node:crypto';

/** A keyed hash, so that a copy of the database alone reveals no token or code. */
export function hashSecret(authSecret: string, secret: string): string {
  return createHmac('sha256', authSecret).update(secret).digest('base64url');
}
